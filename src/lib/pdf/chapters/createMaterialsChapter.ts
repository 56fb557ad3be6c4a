import type { BillOfMaterials } from '../../materials/types';
import { describeMaterials, type MaterialsDescription } from '../../messages/describeMaterials';
import { createNotices } from '../blocks/createNotices';
import { createTable, type Column, type Row } from '../blocks/createTable';
import { createTotalsCard } from '../blocks/createTotalsCard';
import type { Chapter } from '../paginate';
import type { ChapterContext } from './context';
import { createTitledChapter } from './createTitledChapter';

const BALUSTER_COLUMNS: Column[] = [
  { title: 'Balusters', widthRatio: 0.48 },
  { title: 'Length, no spares', widthRatio: 0.17, align: 'end' },
  { title: 'Count', widthRatio: 0.11, align: 'end' },
  { title: 'Spare', widthRatio: 0.11, align: 'end' },
  { title: 'To order', widthRatio: 0.13, align: 'end', isBold: true },
];

const FRAME_COLUMNS: Column[] = [
  { title: 'Rails and posts', widthRatio: 0.8 },
  { title: 'Quantity', widthRatio: 0.2, align: 'end', isBold: true },
];

function listBalusterRows({ balusters }: MaterialsDescription): Row[] {
  return balusters.map(({ label, linearLength, count, spareCount, orderCount }) => ({
    cells: [label, linearLength, count, spareCount, orderCount],
  }));
}

export function createMaterialsChapter(
  bill: BillOfMaterials,
  { width, format }: ChapterContext,
): Chapter {
  const materials = describeMaterials(bill, format);
  const frameRows = [...materials.rails, ...materials.posts].map(({ label, value }) => ({
    cells: [label, value],
  }));
  const blocks = [
    createTotalsCard(materials.totals, width),
    ...createNotices(materials.notices, width),
    ...createTable(BALUSTER_COLUMNS, listBalusterRows(materials), width),
    ...createTable(FRAME_COLUMNS, frameRows, width),
  ];
  return createTitledChapter('Bill of materials', blocks, width);
}
