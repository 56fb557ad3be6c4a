import type { Catalog } from '../catalog/types';
import type { ProjectFields, SectionFields } from '../jobs/types';
import type { LengthFormat } from '../length/units';
import type { Branding, PaperSize } from '../settings/types';

export interface PacketBranding extends Omit<Branding, 'logoPath'> {
  logoDataUri: string | null;
}

export interface FontFace {
  /** The packet uses 'Barlow' at 400 and 600, and 'Barlow Semi Condensed' at 600. */
  family: string;
  weight: number;
  /** A TrueType file. */
  base64: string;
}

export interface PacketOptions {
  project: ProjectFields;
  /** In the order in which they are printed. */
  sections: SectionFields[];
  catalog: Catalog;
  format: LengthFormat;
  paperSize: PaperSize;
  includeNotes: boolean;
  branding: PacketBranding | null;
  date: Date;
  fontFaces?: FontFace[];
}
