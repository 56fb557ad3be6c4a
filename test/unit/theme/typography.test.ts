import { typesetLengths } from '@/lib/theme/typography';

test('only the space inside a mixed number is widened', () => {
  expect(typesetLengths('2 rails at 1 1/2"')).toBe('2 rails at 1\u00A0\u00A01/2"');
});

test('a length does not wrap before its metric unit', () => {
  expect(typesetLengths('under 100 mm')).toBe('under 100\u00A0mm');
});
