import { typesetLengths } from '@/lib/theme/typography';

test('only the space inside a mixed number is widened', () => {
  expect(typesetLengths('2 rails at 1 1/2"')).toBe('2 rails at 1\u00A0\u00A01/2"');
});

test('a length does not wrap before its metric unit', () => {
  expect(typesetLengths('under 100 mm')).toBe('under 100\u00A0mm');
});

test.each([
  ['6 treads', '6\u00A0treads'],
  ['255 ft', '255\u00A0ft'],
  ['36" long', '36"\u00A0long'],
  ['2 more', '2 more'],
])('typesets %j as %j', (text, expected) => {
  expect(typesetLengths(text)).toBe(expected);
});
