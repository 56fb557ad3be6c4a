import { DEFAULT_RULE_ID } from '@/lib/catalog/builtInCatalog';
import { getFormField } from '@/lib/draft/getFormField';
import { createDefaultDraft } from '@/lib/draft/layoutDraft';

test.each([
  ['balusterWidth', { styleId: null }, 'balusterWidth'],
  ['balusterWidth', { kind: 'flat' }, 'runLength'],
  ['balusterWidth', { kind: 'treads' }, 'tread'],
  ['angle', { kind: 'rake' }, 'angle'],
] as const)('the error of %s with %j is shown by %s', (field, changes, expected) => {
  const draft = { ...createDefaultDraft(DEFAULT_RULE_ID), ...changes };
  expect(getFormField(draft, field)).toBe(expected);
});
