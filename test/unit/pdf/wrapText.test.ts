import fc from 'fast-check';
import { estimateTextWidth } from '@/lib/pdf/svg/measureText';
import { wrapText } from '@/lib/pdf/svg/wrapText';

const FONT = { size: 10 };

test.each([
  ['breaks at spaces', 'top rail and bottom rail', 60, ['top rail and', 'bottom rail']],
  ['breaks a word that is wider than the line', 'WWWWWWW', 30, ['WWW', 'WWW', 'W']],
  ['keeps a mixed number together', 'cut to 1 1/2"', 45, ['cut to', '1 1/2"']],
  ['keeps an emoji with its skin tone', '👍🏽👍🏽', 20, ['👍🏽', '👍🏽']],
  ['keeps typed line breaks', 'a\r\nb', 100, ['a', 'b']],
  ['reduces a run of blank lines to one', `a${'\n '.repeat(2000)}\nb`, 100, ['a', '', 'b']],
  ['gives no lines for whitespace', ' \n\t', 100, []],
])('%s', (_, text, width, expected) => {
  expect(wrapText(text, FONT, width)).toEqual(expected);
});

test('lines fit the width and lose no visible character', () => {
  const unit = fc.constantFrom(...'aW1/" \né漢Ж😀');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 300, size: 'max' }),
      fc.integer({ min: 20, max: 500 }),
      (text, width) => {
        const lines = wrapText(text, FONT, width);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(
          lines.filter((line) => estimateTextWidth(line.trimEnd(), FONT) > width + 1e-6),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
