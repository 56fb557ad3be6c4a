import type { Block } from '../paginate';
import { renderAt, renderRule } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { layoutText, TEXT, type Fragment, type TextStyle } from '../svg/text';
import { createBlock } from './textBlocks';

export interface Column {
  title: string;
  /** A share of the table's width. The shares add up to 1. */
  widthRatio: number;
  align?: TextStyle['align'];
  isBold?: boolean;
}

export interface Row {
  cells: string[];
  color?: string;
  /** Omits the rule under the row and keeps it on the page of the next one. */
  continuesBelow?: boolean;
}

const CELL_GAP = 8;
const CELL_PADDING = 3.5;

function layoutRow(
  cells: string[],
  columns: Column[],
  width: number,
  getStyle: (column: Column) => TextStyle,
): Fragment {
  let x = 0;
  let textHeight = 0;
  let svg = '';
  columns.forEach((column, index) => {
    const columnWidth = column.widthRatio * width;
    const style = { ...getStyle(column), align: column.align };
    const cell = layoutText(cells[index] ?? '', style, columnWidth - CELL_GAP);
    svg += renderAt(column.align === 'end' ? x + CELL_GAP : x, CELL_PADDING, cell.svg);
    textHeight = Math.max(textHeight, cell.height);
    x += columnWidth;
  });
  return { height: textHeight + 2 * CELL_PADDING, svg };
}

/** The header row is repeated on each page that the table reaches. */
export function createTable(columns: Column[], rows: Row[], width: number): Block[] {
  if (rows.length === 0) return [];
  const titles = layoutRow(
    columns.map(({ title }) => title),
    columns,
    width,
    () => TEXT.label,
  );
  const tableHeader = createBlock(
    { height: titles.height, svg: titles.svg + renderRule(titles.height, width, COLORS.ink, 0.9) },
    { spaceBefore: 12, keepWithNext: true },
  );
  const rowBlocks = rows.map(({ cells, color, continuesBelow }) => {
    const { height, svg } = layoutRow(cells, columns, width, ({ isBold }) => ({
      ...TEXT.body,
      isBold,
      color,
    }));
    const rule = continuesBelow ? '' : renderRule(height, width);
    return createBlock({ height, svg: svg + rule }, { tableHeader, keepWithNext: continuesBelow });
  });
  return [tableHeader, ...rowBlocks];
}
