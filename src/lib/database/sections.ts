import { findMissingReference } from '../jobs/findMissingReference';
import { getCopyName } from '../jobs/getCopyName';
import { projectSchema } from '../jobs/projectSchema';
import { sectionSchema } from '../jobs/sectionSchema';
import type { ProjectFields, SavedSection, Section, SectionFields } from '../jobs/types';
import { readCatalog } from './catalog';
import { StorageError } from './errors';
import { parseInput } from './parseInput';
import { insertProject, refreshProjects } from './projectRows';
import { requireNextSortOrder, shiftSections } from './sectionOrder';
import { attachSnapshot, requireSection, selectSections, toSectionRow } from './sectionRows';
import type { Database, SqlReader, Transaction } from './types';
import { upsertRows } from './writeRows';

export function listSections(database: SqlReader, projectId: string): Promise<SavedSection[]> {
  return selectSections(database, 'project_id = ?', [projectId]);
}

export async function readSection(database: SqlReader, id: string): Promise<SavedSection | null> {
  const [section] = await selectSections(database, 'id = ?', [id]);
  return section ?? null;
}

/** Appends the section. A failing layout is saved and an invalid one is refused. */
export function createSection(
  database: Database,
  projectId: string,
  fields: SectionFields,
): Promise<SavedSection> {
  return database.write((transaction) => appendSection(transaction, projectId, fields));
}

/** The result's `projectId` identifies the created project. */
export function createProjectWithSection(
  database: Database,
  projectFields: ProjectFields,
  sectionFields: SectionFields,
): Promise<SavedSection> {
  return database.write(async (transaction) => {
    const project = await insertProject(transaction, parseInput(projectSchema, projectFields));
    return appendSection(transaction, project.id, sectionFields);
  });
}

export function updateSection(
  database: Database,
  id: string,
  fields: SectionFields,
): Promise<SavedSection> {
  return database.write(async (transaction) => {
    const { projectId, sortOrder } = await requireSection(transaction, id);
    const section = { ...parseInput(sectionSchema, fields), id, projectId, sortOrder };
    return saveSection(transaction, section, { allowInvalid: false });
  });
}

/** Inserts the copy directly after the original. */
export function duplicateSection(database: Database, id: string): Promise<SavedSection> {
  return database.write(async (transaction) => {
    const original = await requireSection(transaction, id);
    await requireNextSortOrder(transaction, original.projectId);
    await shiftSections(transaction, original, 1);
    const copy = {
      ...original,
      id: transaction.createId(),
      label: getCopyName(original.label, 'copy'),
      sortOrder: original.sortOrder + 1,
    };
    return saveSection(transaction, copy, { allowInvalid: true });
  });
}

/** Appends the section to the project `projectId`. */
export function moveSection(
  database: Database,
  id: string,
  projectId: string,
): Promise<SavedSection> {
  return database.write((transaction) => transferSection(transaction, id, projectId));
}

/** The result's `projectId` identifies the created project. */
export function moveSectionToNewProject(
  database: Database,
  id: string,
  projectFields: ProjectFields,
): Promise<SavedSection> {
  return database.write(async (transaction) => {
    const project = await insertProject(transaction, parseInput(projectSchema, projectFields));
    return transferSection(transaction, id, project.id);
  });
}

/** Does nothing when the section does not exist. */
export function deleteSection(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    const section = await readSection(transaction, id);
    if (section) await removeSection(transaction, section);
  });
}

async function appendSection(transaction: Transaction, projectId: string, fields: SectionFields) {
  const sortOrder = await requireNextSortOrder(transaction, projectId);
  const id = transaction.createId();
  const section = { ...parseInput(sectionSchema, fields), id, projectId, sortOrder };
  return saveSection(transaction, section, { allowInvalid: false });
}

async function transferSection(transaction: Transaction, id: string, projectId: string) {
  const section = await requireSection(transaction, id);
  if (section.projectId === projectId) return section;
  const sortOrder = await requireNextSortOrder(transaction, projectId);
  await removeSection(transaction, section);
  return saveSection(transaction, { ...section, projectId, sortOrder }, { allowInvalid: true });
}

async function saveSection(
  transaction: Transaction,
  section: Omit<Section, 'updatedAt'>,
  { allowInvalid }: { allowInvalid: boolean },
): Promise<SavedSection> {
  const { time } = transaction;
  const catalog = await readCatalog(transaction);
  const missingReference = findMissingReference(section, catalog);
  if (missingReference) throw new StorageError({ code: 'notFound', ...missingReference });
  const saved = attachSnapshot({ ...section, updatedAt: time }, catalog, time);
  if (saved.snapshot.status === 'invalid' && !allowInvalid) {
    throw new StorageError({ code: 'invalidLayout', reason: saved.snapshot.reason });
  }
  await upsertRows(transaction, 'sections', [toSectionRow(saved)]);
  await refreshProjects(transaction, [section.projectId]);
  return saved;
}

async function removeSection(transaction: Transaction, section: Section): Promise<void> {
  await transaction.run('DELETE FROM sections WHERE id = ?', [section.id]);
  await shiftSections(transaction, section, -1);
  await refreshProjects(transaction, [section.projectId]);
}
