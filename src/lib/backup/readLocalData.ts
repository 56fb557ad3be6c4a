import type { Catalog } from '../catalog/types';
import { readBranding } from '../database/branding';
import { readCatalog } from '../database/catalog';
import { SELECT_PROJECTS } from '../database/projectRows';
import { selectSections } from '../database/sectionRows';
import { readStoredSettings } from '../database/settings';
import type { SqlReader } from '../database/types';
import { createPlaceholders, splitIntoBatches } from '../database/writeRows';
import type { Project } from '../jobs/types';
import type { Branding, StoredSettings } from '../settings/types';
import type { BackupProject } from './backupSchema';

/** Bounds the size of one result that crosses from SQLite's thread. */
const PROJECTS_PER_QUERY = 100;

export interface LocalData {
  catalog: Catalog;
  branding: Branding;
  settings: StoredSettings;
  projects: BackupProject[];
}

/** Call it inside `Database.read` or `Database.write`, so that its queries see one state. */
export async function readLocalData(reader: SqlReader): Promise<LocalData> {
  return {
    catalog: await readCatalog(reader),
    branding: await readBranding(reader),
    settings: await readStoredSettings(reader),
    projects: await readProjectsWithSections(reader),
  };
}

async function readProjectsWithSections(reader: SqlReader): Promise<BackupProject[]> {
  const rows = await reader.query<Project>(`${SELECT_PROJECTS} ORDER BY created_at, id`);
  const projectsById = new Map<string, BackupProject>(
    rows.map((project) => [project.id, { ...project, sections: [] }]),
  );
  for (const ids of splitIntoBatches([...projectsById.keys()], PROJECTS_PER_QUERY)) {
    const condition = `project_id IN (${createPlaceholders(ids.length)})`;
    const sections = await selectSections(reader, condition, ids);
    for (const { projectId, sortOrder, snapshot, ...section } of sections) {
      projectsById.get(projectId)?.sections.push(section);
    }
  }
  return [...projectsById.values()];
}
