import { evaluateSpec } from '../catalog/evaluateSpec';
import type { Catalog, EvaluatedLayout } from '../catalog/types';
import { getPostCount } from '../jobs/getPostCount';
import type { SectionFields } from '../jobs/types';
import { listPieces } from './calculateCutList';
import type { BalusterGroup, BalusterRow, BillOfMaterials, PostRow, RailRow } from './types';

export const SPARE_PERCENT = 5;

interface EvaluatedSection {
  section: SectionFields;
  layout: EvaluatedLayout;
}

/** Rows are in the order of their first section. */
export function calculateBillOfMaterials(
  sections: SectionFields[],
  catalog: Catalog,
): BillOfMaterials {
  const validSections: EvaluatedSection[] = [];
  const invalidSectionLabels: string[] = [];
  for (const section of sections) {
    const evaluation = evaluateSpec(section, catalog);
    if (evaluation.ok) validSections.push({ section, layout: evaluation.layout });
    else invalidSectionLabels.push(section.label);
  }

  const balusters = mergeRows(validSections.flatMap(listBalusters), getBalusterKey).map(addSpares);
  const posts = mergeRows(validSections.map(countPosts), (row) => getLengthKey(row.widthMm));
  const listLabels = (predicate: (layout: EvaluatedLayout) => boolean) =>
    validSections.filter(({ layout }) => predicate(layout)).map(({ section }) => section.label);

  return {
    balusters,
    rails: mergeRows(validSections.flatMap(listRails), (row) => getLengthKey(row.lengthMm)),
    posts,
    totals: {
      balusterCount: sumBy(balusters, (row) => row.count),
      spareCount: sumBy(balusters, (row) => row.spareCount),
      orderCount: sumBy(balusters, (row) => row.orderCount),
      linearLengthMm: sumBy(balusters, (row) => row.linearLengthMm ?? 0),
      postCount: sumBy(posts, (row) => row.count),
    },
    failingSectionLabels: listLabels(({ result }) => result.status === 'fail'),
    invalidSectionLabels,
    treadSectionLabels: listLabels(({ result }) => result.kind === 'treads'),
  };
}

function listBalusters({ section, layout }: EvaluatedSection): BalusterGroup[] {
  const { balusterWidthMm: widthMm, narrowestWidthMm } = layout.result.layout;
  return listPieces(section, layout)
    .filter(({ piece }) => piece === 'baluster' || piece === 'treadBaluster')
    .map(({ lengthMm, quantity }) => ({
      style: layout.style,
      widthMm,
      narrowestWidthMm,
      lengthMm,
      count: quantity,
    }));
}

function listRails({ section, layout: { result } }: EvaluatedSection): RailRow[] {
  return result.kind === 'rail'
    ? [{ lengthMm: result.railCutLengthMm, count: section.quantity }]
    : [];
}

function countPosts({ section }: EvaluatedSection): PostRow {
  return { widthMm: section.inputs.postWidthMm, count: getPostCount(section) };
}

function addSpares(group: BalusterGroup): BalusterRow {
  // The integer product keeps a whole quotient exact, so Math.ceil never adds a spare in error.
  const spareCount = Math.ceil((group.count * SPARE_PERCENT) / 100);
  return {
    ...group,
    spareCount,
    orderCount: group.count + spareCount,
    linearLengthMm: group.lengthMm === null ? null : group.count * group.lengthMm,
  };
}

function getBalusterKey({ style, widthMm, narrowestWidthMm, lengthMm }: BalusterGroup): string {
  return [style?.id, ...[widthMm, narrowestWidthMm, lengthMm ?? 0].map(getLengthKey)].join();
}

function getLengthKey(lengthMm: number): string {
  return lengthMm.toFixed(4);
}

/** Adds up the counts of rows with the same key, and drops rows with a count of 0. */
function mergeRows<Row extends { count: number }>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getKey(row);
    rowsByKey.set(key, { ...row, count: row.count + (rowsByKey.get(key)?.count ?? 0) });
  }
  return [...rowsByKey.values()].filter((row) => row.count > 0);
}

function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}
