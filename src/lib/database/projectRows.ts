import { foldText, getSortKey } from '../jobs/foldText';
import type { Project, ProjectFields } from '../jobs/types';
import { StorageError } from './errors';
import type { SqlReader, Transaction } from './types';
import { createPlaceholders, insertRows, splitIntoBatches, type Row } from './writeRows';

export const PROJECT_COLUMNS = `
  id, name, client_name AS clientName, site_address AS siteAddress,
  archived_at AS archivedAt, created_at AS createdAt, updated_at AS updatedAt`;

export const SELECT_PROJECTS = `SELECT ${PROJECT_COLUMNS}, notes FROM projects`;

export function toProjectRow(project: Project): Row {
  const { name, clientName, siteAddress, notes } = project;
  return {
    id: project.id,
    name,
    client_name: clientName,
    site_address: siteAddress,
    notes,
    archived_at: project.archivedAt,
    created_at: project.createdAt,
    updated_at: project.updatedAt,
    name_key: getSortKey(name),
    client_key: foldText(clientName),
    search_text: foldText([name, clientName, siteAddress, notes].join(' ')),
  };
}

export async function requireProject(reader: SqlReader, id: string): Promise<Project> {
  const [project] = await reader.query<Project>(`${SELECT_PROJECTS} WHERE id = ?`, [id]);
  if (!project) throw new StorageError({ code: 'notFound', recordType: 'project', id });
  return project;
}

export async function insertProject(
  transaction: Transaction,
  fields: ProjectFields,
): Promise<Project> {
  const { time } = transaction;
  const id = transaction.createId();
  const project = { ...fields, id, archivedAt: null, createdAt: time, updatedAt: time };
  await insertRows(transaction, 'projects', [toProjectRow(project)]);
  return project;
}

/**
 * Call it after every write to a project's sections. Rebuilds `section_search_text`, and sets
 * `updated_at` unless `updatedAt` is null.
 */
export async function refreshProjects(
  transaction: Transaction,
  projectIds: string[],
  updatedAt: number | null = transaction.time,
): Promise<void> {
  for (const batch of splitIntoBatches([...new Set(projectIds)])) {
    await transaction.run(
      `UPDATE projects SET
         updated_at = coalesce(?, updated_at),
         section_search_text = (
           SELECT coalesce(group_concat(search_text, ' '), '') FROM (
             SELECT search_text FROM sections WHERE project_id = projects.id ORDER BY sort_order))
       WHERE id IN (${createPlaceholders(batch.length)})`,
      [updatedAt, ...batch],
    );
  }
}
