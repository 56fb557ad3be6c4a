import type { LayoutField } from '../layout/errors';
import type { LayoutDraft } from './layoutDraft';

/** The keypad field of the layout form that shows the error of `field`, or null when none does. */
export function getFormField(draft: LayoutDraft, field: LayoutField): LayoutField | null {
  if (field === 'count' || field === 'codeRule') return null;
  const isStyleWidth = field === 'balusterWidth' && draft.styleId !== null;
  if (!isStyleWidth) return field;
  return draft.kind === 'treads' ? 'tread' : 'runLength';
}
