import { foldText } from '@/lib/jobs/foldText';
import { getCopyName } from '@/lib/jobs/getCopyName';
import { getDefaultLabel } from '@/lib/jobs/getDefaultLabel';

test.each([
  ['CAFÉ', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Ørsted Łódź Æble', 'orsted lodz aeble'],
  ['İSTANBUL ılık', 'istanbul ilik'],
  ['Owner’s “deck”', `owner's "deck"`],
  ['36″ – ½', '36" - 1/2'],
  [' two\u00a0\n words ', 'two words'],
  ['ДОМ 露台', 'дом 露台'],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  [[], 'Section 1'],
  [['Front', 'Stair'], 'Section 3'],
  [['Section 1', 'section 3'], 'Section 4'],
])('the default label after %j is %s', (labels, expected) => {
  expect(getDefaultLabel(labels)).toBe(expected);
});

test('a copy name stays within 80 characters', () => {
  expect(getCopyName('x'.repeat(80), 'restored')).toBe(`${'x'.repeat(69)} (restored)`);
});

test('a copy name does not split an emoji', () => {
  expect(getCopyName('🔨'.repeat(40), 'restored')).toBe(`${'🔨'.repeat(34)} (restored)`);
});
