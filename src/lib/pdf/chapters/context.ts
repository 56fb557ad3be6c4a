import type { Catalog } from '../../catalog/types';
import type { LengthFormat } from '../../length/units';

export interface ChapterContext {
  /** Between the page margins, in points. */
  width: number;
  catalog: Catalog;
  format: LengthFormat;
  includeNotes: boolean;
}
