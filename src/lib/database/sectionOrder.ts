import { LIMITS } from '../jobs/limits';
import type { Section } from '../jobs/types';
import { StorageError } from './errors';
import { refreshProjects } from './projectRows';
import type { Database, SqlReader, Transaction } from './types';

/** `sectionIds` must list each section of the project exactly once. */
export function reorderSections(
  database: Database,
  projectId: string,
  sectionIds: string[],
): Promise<void> {
  return database.write(async (transaction) => {
    const rows = await transaction.query<{ id: string }>(
      'SELECT id FROM sections WHERE project_id = ?',
      [projectId],
    );
    const requestedIds = new Set(sectionIds);
    if (rows.length !== sectionIds.length || rows.some(({ id }) => !requestedIds.has(id))) {
      throw new StorageError({ code: 'staleOrder' });
    }
    await transaction.run(
      `UPDATE sections SET sort_order = requested.key FROM json_each(?) AS requested
       WHERE sections.id = requested.value`,
      [JSON.stringify(sectionIds)],
    );
    await refreshProjects(transaction, [projectId]);
  });
}

/**
 * Resolves to the sort order after the project's last section; sort orders run from 0 without
 * gaps. Throws when the project is full or does not exist.
 */
export async function requireNextSortOrder(reader: SqlReader, projectId: string): Promise<number> {
  const [row] = await reader.query<{ sectionCount: number }>(
    `SELECT (SELECT count(*) FROM sections WHERE project_id = projects.id) AS sectionCount
     FROM projects WHERE id = ?`,
    [projectId],
  );
  if (!row) throw new StorageError({ code: 'notFound', recordType: 'project', id: projectId });
  if (row.sectionCount >= LIMITS.sectionsPerProject) {
    throw new StorageError({ code: 'sectionLimit' });
  }
  return row.sectionCount;
}

/** Adds `offset` to the sort order of the sections that follow `section`. */
export async function shiftSections(
  transaction: Transaction,
  section: Section,
  offset: 1 | -1,
): Promise<void> {
  await transaction.run(
    'UPDATE sections SET sort_order = sort_order + ? WHERE project_id = ? AND sort_order > ?',
    [offset, section.projectId, section.sortOrder],
  );
}
