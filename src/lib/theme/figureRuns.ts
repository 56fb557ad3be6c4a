import { splitFractions } from '../length/splitFractions';
import { FRACTION_SCALE } from './typography';

export interface FigureRun {
  text: string;
  isSmall: boolean;
}

const METRIC_UNIT = / (?:mm|cm|m)$/;

/** Advance widths of Barlow Semi Condensed SemiBold with tabular digits. */
const GLYPH_WIDTHS_EM: Record<string, number> = {
  ' ': 0.2,
  '.': 0.25,
  '"': 0.32,
  '°': 0.37,
  '/': 0.42,
  m: 0.75,
};
const DIGIT_WIDTH_EM = 0.51;

/** A figure's fraction and its metric unit are set smaller than its whole number. */
export function splitFigure(figure: string): FigureRun[] {
  const amount = figure.replace(METRIC_UNIT, '');
  const runs = splitFractions(amount).map(({ text, isFraction }) => ({
    text,
    isSmall: isFraction,
  }));
  return amount === figure ? runs : [...runs, { text: figure.slice(amount.length), isSmall: true }];
}

/** The width of a figure at a font size of 1. */
export function getFigureWidthEm(figure: string): number {
  return splitFigure(figure)
    .flatMap(({ text, isSmall }) =>
      [...text].map(
        (glyph) => (GLYPH_WIDTHS_EM[glyph] ?? DIGIT_WIDTH_EM) * (isSmall ? FRACTION_SCALE : 1),
      ),
    )
    .reduce((totalEm, widthEm) => totalEm + widthEm, 0);
}
