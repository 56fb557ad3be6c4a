import { getCopyName } from '../jobs/getCopyName';
import { projectSchema } from '../jobs/projectSchema';
import type { Project, ProjectFields } from '../jobs/types';
import { readCatalog } from './catalog';
import { parseInput } from './parseInput';
import {
  insertProject,
  refreshProjects,
  requireProject,
  SELECT_PROJECTS,
  toProjectRow,
} from './projectRows';
import { attachSnapshot, toSectionRow } from './sectionRows';
import { listSections } from './sections';
import type { Database, SqlReader, Transaction } from './types';
import { insertRows, upsertRows } from './writeRows';

export async function readProject(database: SqlReader, id: string): Promise<Project | null> {
  const [project] = await database.query<Project>(`${SELECT_PROJECTS} WHERE id = ?`, [id]);
  return project ?? null;
}

export function createProject(database: Database, fields: ProjectFields): Promise<Project> {
  return database.write((transaction) =>
    insertProject(transaction, parseInput(projectSchema, fields)),
  );
}

export function updateProject(
  database: Database,
  id: string,
  fields: ProjectFields,
): Promise<Project> {
  return database.write((transaction) =>
    changeProject(transaction, id, {
      ...parseInput(projectSchema, fields),
      updatedAt: transaction.time,
    }),
  );
}

/** Archiving and unarchiving leave the project's updated date as it is. */
export function archiveProject(database: Database, id: string): Promise<Project> {
  return database.write((transaction) =>
    changeProject(transaction, id, { archivedAt: transaction.time }),
  );
}

export function unarchiveProject(database: Database, id: string): Promise<Project> {
  return database.write((transaction) => changeProject(transaction, id, { archivedAt: null }));
}

/** The copy has all of the sections, and is active even when the original is archived. */
export function duplicateProject(database: Database, id: string): Promise<Project> {
  return database.write(async (transaction) => {
    const { time } = transaction;
    const original = await requireProject(transaction, id);
    const sections = await listSections(transaction, id);
    const catalog = await readCatalog(transaction);
    const name = getCopyName(original.name, 'copy');
    const copy = await insertProject(transaction, { ...original, name });
    const rows = sections.map((section) => {
      const identity = { id: transaction.createId(), projectId: copy.id, updatedAt: time };
      return toSectionRow(attachSnapshot({ ...section, ...identity }, catalog, time));
    });
    await insertRows(transaction, 'sections', rows);
    await refreshProjects(transaction, [copy.id]);
    return copy;
  });
}

/** Also deletes its sections. Does nothing when the project does not exist. */
export function deleteProject(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.run('DELETE FROM projects WHERE id = ?', [id]);
  });
}

async function changeProject(
  transaction: Transaction,
  id: string,
  changes: Partial<Project>,
): Promise<Project> {
  const project = { ...(await requireProject(transaction, id)), ...changes };
  await upsertRows(transaction, 'projects', [toProjectRow(project)]);
  return project;
}
