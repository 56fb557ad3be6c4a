import type { LayoutField } from '../layout/errors';
import type { LayoutDraft } from './layoutDraft';

/** The field that shows the error of `field`. A style's width has no field of its own. */
export function getFormField(draft: LayoutDraft, field: LayoutField): LayoutField {
  const isStyleWidth = field === 'balusterWidth' && draft.styleId !== null;
  if (!isStyleWidth) return field;
  return draft.kind === 'treads' ? 'tread' : 'runLength';
}
