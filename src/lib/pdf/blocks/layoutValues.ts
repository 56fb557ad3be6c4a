import type { LabeledValue } from '../../messages/types';
import { renderAt } from '../svg/elements';
import { estimateTextWidth } from '../svg/measureText';
import { COLORS } from '../svg/printColors';
import {
  fitTextStyle,
  layoutText,
  renderLine,
  stackFragments,
  TEXT,
  type Fragment,
} from '../svg/text';

const COLUMN_GAP = 10;
const ROW_GAP = 6;
const FIGURE_STYLE = { size: 22, isBold: true, isDisplay: true, isFigure: true };

function layoutColumns(columns: Fragment[], columnWidth: number): Fragment {
  return {
    height: Math.max(...columns.map(({ height }) => height)),
    svg: columns.map(({ svg }, index) => renderAt(index * columnWidth, 0, svg)).join(''),
  };
}

/** Large figures over their labels. On ink, the first figure has the accent colour. */
export function layoutFigures(
  figures: LabeledValue[],
  width: number,
  background: 'paper' | 'ink',
): Fragment {
  const columnWidth = width / Math.max(figures.length, 4);
  const textWidth = columnWidth - COLUMN_GAP;
  const labelColor = background === 'ink' ? COLORS.mutedOnInk : COLORS.muted;
  const columns = figures.map(({ label, value }, index) => {
    const colorOnInk = index === 0 ? COLORS.accent : COLORS.paper;
    const color = background === 'ink' ? colorOnInk : COLORS.ink;
    const style = fitTextStyle(value, { ...FIGURE_STYLE, color }, textWidth);
    const valueTop = (FIGURE_STYLE.size - style.size) * 0.95;
    return stackFragments([
      { height: 26, svg: renderLine(value, 0, valueTop, style) },
      layoutText(label, { ...TEXT.detail, color: labelColor }, textWidth),
    ]);
  });
  return layoutColumns(columns, columnWidth);
}

function layoutValue({ label, value }: LabeledValue, size: number, width: number): Fragment {
  return stackFragments([
    layoutText(label, TEXT.label, width),
    layoutText(value, { size, isBold: true }, width),
  ]);
}

/** Labels over their values, in rows. A cell that is too long for one column takes two. */
export function layoutValueRows(
  values: LabeledValue[],
  { width, columnCount, size }: { width: number; columnCount: number; size: number },
): Fragment[] {
  const columnWidth = width / columnCount;
  const rows: Fragment[] = [];
  let columnIndex = columnCount;
  for (const value of values) {
    const textWidth = Math.max(
      estimateTextWidth(value.label, TEXT.label),
      estimateTextWidth(value.value, { size, isBold: true }),
    );
    const span = textWidth > columnWidth - COLUMN_GAP ? 2 : 1;
    const currentRow = columnIndex + span <= columnCount ? rows.pop() : undefined;
    if (!currentRow) columnIndex = 0;
    const cell = layoutValue(value, size, span * columnWidth - COLUMN_GAP);
    rows.push({
      height: Math.max(currentRow?.height ?? 0, cell.height + ROW_GAP),
      svg: (currentRow?.svg ?? '') + renderAt(columnIndex * columnWidth, ROW_GAP, cell.svg),
    });
    columnIndex += span;
  }
  return rows;
}
