import type { Catalog } from '../catalog/types';
import { createSnapshot, hasResultChanged, summarizeChanges } from '../jobs/snapshot';
import type { CatalogReference, EditImpact, SectionUsage } from '../jobs/types';
import { readCatalog } from './catalog';
import { refreshProjects } from './projectRows';
import { selectSections, toSectionRow } from './sectionRows';
import type { SqlReader, Transaction } from './types';
import { upsertRows } from './writeRows';

const REFERENCE_COLUMNS = { style: 'style_id', rule: 'code_rule_id' } as const;

export function listUsages(
  reader: SqlReader,
  { recordType, id }: CatalogReference,
): Promise<SectionUsage[]> {
  return reader.query<SectionUsage>(
    `SELECT sections.id AS sectionId, label, project_id AS projectId, name AS projectName
     FROM sections JOIN projects ON projects.id = project_id
     WHERE ${REFERENCE_COLUMNS[recordType]} = ? ORDER BY name_key, project_id, sort_order`,
    [id],
  );
}

/** Evaluates the sections that use `reference` against `catalog`, and writes nothing. */
export async function evaluateUsages(
  reader: SqlReader,
  { recordType, id }: CatalogReference,
  catalog: Catalog,
  time: number,
) {
  const sections = await selectSections(reader, `${REFERENCE_COLUMNS[recordType]} = ?`, [id]);
  return sections.map((section) => ({
    section,
    before: section.snapshot,
    after: createSnapshot(section, catalog, time),
  }));
}

/** Stores the snapshots that an edit of `reference` changed, and refreshes their projects. */
export async function recalculateUsages(
  transaction: Transaction,
  reference: CatalogReference,
): Promise<EditImpact> {
  const { time } = transaction;
  const catalog = await readCatalog(transaction);
  const changes = await evaluateUsages(transaction, reference, catalog, time);
  const sections = changes
    .filter(hasResultChanged)
    .map(({ section, after }) => ({ ...section, snapshot: after, updatedAt: time }));
  await upsertRows(transaction, 'sections', sections.map(toSectionRow));
  await refreshProjects(
    transaction,
    sections.map((section) => section.projectId),
  );
  return summarizeChanges(changes);
}
