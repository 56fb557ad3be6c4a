import { calculateCutList } from '../../materials/calculateCutList';
import { describeCutListRow } from '../../messages/describeCutListRow';
import { splitIntoChunks } from '../../splitIntoChunks';
import { createTable, type Column, type Row } from '../blocks/createTable';
import type { PacketSection } from '../packetSections';
import type { Chapter } from '../paginate';
import { COLORS } from '../svg/printColors';
import type { ChapterContext } from './context';
import { createTitledChapter } from './createTitledChapter';

const CUT_COLUMNS: Column[] = [
  { title: 'Section', widthRatio: 0.37, isBold: true },
  { title: 'Piece', widthRatio: 0.15 },
  { title: 'Quantity', widthRatio: 0.11, align: 'end' },
  { title: 'Length', widthRatio: 0.17, align: 'end', isBold: true },
  { title: 'Saw angle off square', widthRatio: 0.2, align: 'end' },
];

/** The most rows of one section that are kept on the same page. */
const MAX_KEPT_ROW_COUNT = 6;

function listRows(
  { section, status, title }: PacketSection,
  { catalog, format }: ChapterContext,
): Row[] {
  const isFailing = status === 'fail';
  const name = isFailing ? `${title} · FAIL` : title;
  return splitIntoChunks(calculateCutList([section], catalog), MAX_KEPT_ROW_COUNT).flatMap(
    (group) =>
      group.map((row, index) => {
        const { piece, quantity, length, cut } = describeCutListRow(row, format);
        return {
          cells: [index === 0 ? name : '', piece, quantity, length, cut],
          color: isFailing ? COLORS.fail : undefined,
          continuesBelow: index < group.length - 1,
        };
      }),
  );
}

export function createCutListChapter(entries: PacketSection[], context: ChapterContext): Chapter {
  const rows = entries.flatMap((entry) => listRows(entry, context));
  return createTitledChapter(
    'Cut list',
    createTable(CUT_COLUMNS, rows, context.width),
    context.width,
  );
}
