import type { MarkDescription } from '../../messages/types';
import { splitIntoChunks } from '../../splitIntoChunks';
import type { Block } from '../paginate';
import { renderElement, renderPanel, renderRule } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { fitTextStyle, renderLine, TEXT, type Fragment } from '../svg/text';
import { createBlock } from './textBlocks';

const MAX_ROW_COUNT = 8;
const NUMBER_X = 8;
const MARK_X = 27;
const MARK_STYLE = { size: 13, isBold: true, isDisplay: true, isFigure: true };

interface Grid {
  width: number;
  columnCount: number;
  rowHeight: number;
}

function layoutGrid(marks: MarkDescription[], firstNumber: number, grid: Grid): Fragment {
  const { width, columnCount, rowHeight } = grid;
  const columnWidth = width / columnCount;
  const rowCount = Math.ceil(marks.length / columnCount);
  const height = rowCount * rowHeight;

  let svg = renderPanel(width, height, {
    fill: 'none',
    stroke: COLORS.border,
    strokeWidth: 0.8,
    radius: 5,
  });
  for (let row = 1; row < rowCount; row += 1) svg += renderRule(row * rowHeight, width);
  for (let column = 1; column < columnCount; column += 1) {
    svg += renderElement('rect', {
      x: column * columnWidth,
      width: 0.6,
      height,
      fill: COLORS.border,
    });
  }
  marks.forEach(({ text, detail }, index) => {
    const x = Math.floor(index / rowCount) * columnWidth;
    const y = (index % rowCount) * rowHeight;
    svg += renderLine(`${firstNumber + index}`, x + NUMBER_X, y + 6.5, TEXT.label);
    svg += renderLine(text, x + MARK_X, y + 2, MARK_STYLE);
    if (detail === null) return;
    svg += renderLine(
      detail,
      x + MARK_X,
      y + 18,
      fitTextStyle(detail, TEXT.detail, columnWidth - MARK_X - 4),
    );
  });
  return { height, svg };
}

/** Omits the columns that `markCount` marks would leave empty. */
function getColumnCount(markCount: number, maxColumnCount: number): number {
  if (markCount === 0) return maxColumnCount;
  return Math.ceil(markCount / Math.ceil(markCount / maxColumnCount));
}

/** Marks run down each column. A long list is split into grids that each fit on a page. */
export function createMarkGrid(marks: MarkDescription[], width: number): Block[] {
  const hasDetails = marks.some(({ detail }) => detail !== null);
  const grid = hasDetails
    ? { width, columnCount: getColumnCount(marks.length, 4), rowHeight: 34 }
    : { width, columnCount: getColumnCount(marks.length, 5), rowHeight: 22 };
  const marksPerGrid = grid.columnCount * MAX_ROW_COUNT;
  return splitIntoChunks(marks, marksPerGrid).map((chunk, index) =>
    createBlock(layoutGrid(chunk, index * marksPerGrid + 1, grid), {
      spaceBefore: index === 0 ? 2 : 8,
    }),
  );
}
