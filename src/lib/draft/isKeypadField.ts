import type { LayoutField } from '../layout/errors';

/** The count is stepped and the rule is picked. Every other field is typed. */
export function isKeypadField(field: LayoutField): boolean {
  return field !== 'count' && field !== 'codeRule';
}
