import { splitIntoChunks } from '../../splitIntoChunks';
import type { Block } from '../paginate';
import { renderAt, renderPanel } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { renderStatusIcon } from '../svg/renderBadge';
import { layoutLines, layoutText, stackFragments, TEXT } from '../svg/text';
import { wrapText } from '../svg/wrapText';
import { createBlock } from './textBlocks';

interface Callout {
  tone: 'fail' | 'warning';
  title?: string;
  text: string;
}

const TONES = {
  fail: { fill: COLORS.fail, color: COLORS.paper, icon: 'fail', padding: 10 },
  warning: { fill: COLORS.accentTint, color: COLORS.ink, icon: 'invalid', padding: 6 },
} as const;

const TEXT_X = 30;
const MAX_LINE_COUNT = 12;

/** A long text is split over several panels, so that each fits on a page. An empty one has none. */
export function createCallout(
  { tone, title = '', text }: Callout,
  width: number,
  spaceBefore = 8,
): Block[] {
  const { fill, color, icon, padding } = TONES[tone];
  const textWidth = width - TEXT_X - 10;
  const textStyle = { size: 9.5, color };
  const iconY = padding + (title === '' ? 6.5 : 8.5);
  return splitIntoChunks(wrapText(text, textStyle, textWidth), MAX_LINE_COUNT).map((lines) => {
    const content = stackFragments([
      layoutText(title, { ...TEXT.heading, color }, textWidth),
      layoutLines(lines, textStyle, textWidth),
    ]);
    const height = content.height + 2 * padding;
    const svg =
      renderPanel(width, height, { fill }) +
      renderAt(16, iconY, renderStatusIcon(icon, color, fill)) +
      renderAt(TEXT_X, padding, content.svg);
    return createBlock({ height, svg }, { spaceBefore });
  });
}
