import type { LayoutField } from '../layout/errors';
import type { LayoutDraft } from './layoutDraft';

/** The main fields that change the result, in the order that Next visits them. */
function getFieldOrder(draft: LayoutDraft, currentField: LayoutField): LayoutField[] {
  const balusterFields: LayoutField[] =
    draft.styleId === null ? ['balusterWidth', 'narrowestWidth'] : [];
  if (draft.kind === 'treads') return ['rise', 'tread', 'treadCount', 'nosing', ...balusterFields];

  const fields: LayoutField[] = ['runLength'];
  if (draft.runMode === 'centerToCenter' || currentField === 'postWidth') fields.push('postWidth');
  if (draft.kind === 'rake' && draft.angle === null) fields.push('rise', 'tread');
  if (draft.kind === 'rake' && draft.angle !== null) fields.push('angle');
  return [...fields, ...balusterFields];
}

export function getNextField(draft: LayoutDraft, field: LayoutField): LayoutField | undefined {
  const order = getFieldOrder(draft, field);
  return order.includes(field) ? order[order.indexOf(field) + 1] : undefined;
}
