import { isPartialLength } from '@/lib/length/isPartialLength';
import { parseLength } from '@/lib/length/parseLength';

test.each(['3 1/', '72 5', '72 5/1', '72 11/1', '72-', '.', '6 f', "6'-"])(
  '[%s] is partial',
  (text) => {
    expect(isPartialLength(text, 'imperial')).toBe(true);
  },
);

test.each(['', '72', 'abc', '72x', '11/2', '38 5/4', '1/0', '-5', '1.2.3', '1,200'])(
  '[%s] is not partial',
  (text) => {
    expect(isPartialLength(text, 'imperial')).toBe(false);
  },
);

test.each([
  ['6\'-3 15/16"', 'imperial'],
  ['72 31/32 Inches', 'imperial'],
  ['6 ft. 3 in.', 'imperial'],
  ['6 ft, 3 in', 'imperial'],
  ['12 feet 6 inches', 'imperial'],
  ['1 1/2"', 'metric'],
  ['6m 230mm', 'metric'],
  ['1 850 millimetres', 'metric'],
  ['1.825 m', 'metric'],
])('no prefix of [%s] is an error', (text, units) => {
  const prefixes = [...text].map((_, index) => text.slice(0, index + 1));
  expect(
    prefixes.filter((prefix) => !parseLength(prefix, units).ok && !isPartialLength(prefix, units)),
  ).toEqual([]);
});
