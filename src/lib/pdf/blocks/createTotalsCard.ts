import type { LabeledValue } from '../../messages/types';
import type { Block } from '../paginate';
import { renderAt, renderPanel } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { createBlock, SECTION_GAP } from './textBlocks';
import { layoutFigures } from './layoutValues';

const PADDING_X = 18;
const PADDING_Y = 13;

export function createTotalsCard(totals: LabeledValue[], width: number): Block {
  const figures = layoutFigures(totals, width - 2 * PADDING_X, 'ink');
  const height = figures.height + 2 * PADDING_Y;
  const svg =
    renderPanel(width, height, { fill: COLORS.ink, radius: 12 }) +
    renderAt(PADDING_X, PADDING_Y, figures.svg);
  return createBlock({ height, svg }, { spaceBefore: SECTION_GAP });
}
