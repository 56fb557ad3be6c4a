import { DARK_THEME, LIGHT_THEME, WORKSITE_THEME } from '@/lib/theme/themes';

/** Every text colour, with each background that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'sheet',
    'sunken',
    'raised',
    'tile',
    'selection',
    'fractionKey',
    'eighthKey',
    'functionKey',
  ],
  mutedText: ['background', 'surface', 'sheet', 'sunken'],
  placeholder: ['surface', 'sunken'],
  background: ['text'],
  currentMark: ['background', 'surface'],
  onAccent: ['accent'],
  cardText: ['card', 'cardControl'],
  cardMutedText: ['card'],
  cardAccent: ['card', 'cardControl'],
  fail: ['card'],
  onPass: ['pass'],
  onFail: ['fail'],
  passText: ['passTint', 'surface', 'background'],
  failText: ['failTint', 'surface', 'background', 'sheet'],
  warningText: ['warningTint', 'surface', 'background'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME, 4.5],
  ['dark', DARK_THEME, 4.5],
  ['Worksite', WORKSITE_THEME, 7],
])('the %s theme', (_name, { colors, drawing }, minRatio) => {
  const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  test.each(pairs)(`%s on %s has a contrast of at least ${minRatio}`, (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(minRatio);
  });

  test.each(['card', 'surface'])(
    `drawn text on a %s has a contrast of at least ${minRatio}`,
    (background) => {
      const { palette } = drawing[background];

      expect(getContrastRatio(palette.dimension, colors[background])).toBeGreaterThanOrEqual(
        minRatio,
      );
      expect(getContrastRatio(palette.tapeInk, palette.tape)).toBeGreaterThanOrEqual(minRatio);
    },
  );
});
