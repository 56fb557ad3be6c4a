import { splitFractions } from '../length/splitFractions';
import { FRACTION_SCALE } from '../theme/typography';

/** Advance widths in Barlow Semi Condensed Bold, with tabular digits. */
const DIGIT_WIDTH_EM = 0.521;
const SYMBOL_WIDTHS_EM: Record<string, number> = {
  '/': 0.444,
  '"': 0.352,
  '.': 0.247,
  ' ': 0.2,
  // The metric unit is set at the size of a fraction.
  m: 0.755 * FRACTION_SCALE,
};

function getWidthEm(text: string): number {
  let widthEm = 0;
  for (const segment of splitFractions(text)) {
    const scale = segment.isFraction ? FRACTION_SCALE : 1;
    for (const character of segment.text) {
      widthEm += (SYMBOL_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM) * scale;
    }
  }
  return widthEm;
}

/** The largest whole font size at which each of `texts` fits on one line of `width` points. */
export function fitMarkFontSize(texts: string[], width: number): number {
  return Math.floor(width / Math.max(...texts.map(getWidthEm)));
}
