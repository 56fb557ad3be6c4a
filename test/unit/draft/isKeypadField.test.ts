import { isKeypadField } from '@/lib/draft/isKeypadField';

test.each([
  ['runLength', true],
  ['count', false],
  ['codeRule', false],
] as const)('isKeypadField(%s) is %s', (field, expected) => {
  expect(isKeypadField(field)).toBe(expected);
});
