import { getFigureWidthEm } from '../theme/figureRuns';

/** Marks are bold, and getFigureWidthEm measures the semibold weight. */
const BOLD_WIDTH_RATIO = 1.03;

/** The largest whole font size at which each of `texts` fits on one line of `width` points. */
export function fitMarkFontSize(texts: string[], width: number): number {
  return Math.floor(width / (Math.max(...texts.map(getFigureWidthEm)) * BOLD_WIDTH_RATIO));
}
