import type { LayoutSpec } from '../catalog/types';
import type { CatalogReference } from './types';

export function findMissingReference(
  { baluster, codeRuleId }: LayoutSpec,
  catalog: { styles: { id: string }[]; rules: { id: string }[] },
): CatalogReference | null {
  if (baluster.kind === 'style' && !catalog.styles.some(({ id }) => id === baluster.styleId)) {
    return { recordType: 'style', id: baluster.styleId };
  }
  if (!catalog.rules.some(({ id }) => id === codeRuleId)) {
    return { recordType: 'rule', id: codeRuleId };
  }
  return null;
}
