import { splitFractions } from '@/lib/length/splitFractions';

test('splits a mixed number around its fraction', () => {
  expect(splitFractions('3 3/4"')).toEqual([
    { text: '3 ', isFraction: false },
    { text: '3/4', isFraction: true },
    { text: '"', isFraction: false },
  ]);
});

test.each([
  ['Gap exceeds 4" by 5/8"', ['5/8']],
  ['1 1/4" × 3/8"', ['1/4', '3/8']],
  ['72 5/16', ['5/16']],
  ['72-5/16', ['5/16']],
  ["6' 3/4", ['3/4']],
  ['New Zealand F4/AS1', []],
  ['Unit 4 1/10/2027', []],
  ['Open 24/7', []],
  ['', []],
])('finds the fractions of [%s]', (text, expected) => {
  expect(
    splitFractions(text)
      .filter(({ isFraction }) => isFraction)
      .map((segment) => segment.text),
  ).toEqual(expected);
});

test('keeps every character', () => {
  const text = '1/2" gap on 1/10/2027, 6\' 3 1/2" of F4/AS1 3/4';
  expect(
    splitFractions(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
