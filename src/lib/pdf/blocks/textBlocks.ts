import type { Block } from '../paginate';
import {
  getLineHeight,
  layoutText,
  renderLine,
  TEXT,
  type Fragment,
  type TextStyle,
} from '../svg/text';
import { wrapText } from '../svg/wrapText';

export const SECTION_GAP = 16;

export function createBlock(
  fragment: Fragment,
  flow: Omit<Block, 'height' | 'render'> = {},
): Block {
  return { height: fragment.height, render: () => fragment.svg, ...flow };
}

export function createHeading(text: string, width: number): Block {
  const { height, svg } = layoutText(text, TEXT.heading, width);
  return createBlock({ height: height + 4, svg }, { spaceBefore: SECTION_GAP, keepWithNext: true });
}

export function createContinuationTitle(title: string, width: number): Block {
  const { height, svg } = layoutText(`${title}, continued`, TEXT.heading, width);
  return createBlock({ height: height + 6, svg });
}

/** One block a line, so that a page can break anywhere in a long text. */
export function createParagraph(
  text: string,
  style: TextStyle,
  width: number,
  spaceBefore = 0,
): Block[] {
  return wrapText(text, style, width).map((line, index) =>
    createBlock(
      { height: getLineHeight(style), svg: renderLine(line, 0, 0, style) },
      { spaceBefore: index === 0 ? spaceBefore : 0, keepWithNext: line === '' },
    ),
  );
}

export function createNotes(notes: string, width: number): Block[] {
  const lines = createParagraph(notes, TEXT.body, width);
  return lines.length === 0 ? [] : [createHeading('Notes', width), ...lines];
}
