import { foldText } from '../jobs/foldText';
import type { ProjectFilter, ProjectPage, ProjectSort, ProjectSummary } from '../jobs/types';
import type { SqlValue } from '../storage/types';
import { PROJECT_COLUMNS } from './projectRows';
import type { SqlReader } from './types';

export const PROJECT_PAGE_SIZE = 20;

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_SEARCH_WORD_COUNT = 100;

/** Each matches an index of `projects` term for term, so that a page needs no sorting. */
const ORDER_BY: Record<ProjectSort, string> = {
  updated: 'updated_at DESC, id',
  name: 'name_key, id',
  client: "client_key = '', client_key, name_key, id",
};

const FROM_OWN_SECTIONS = 'FROM sections WHERE project_id = projects.id';

export interface ProjectQuery extends ProjectFilter {
  sort?: ProjectSort;
  offset?: number;
}

export async function listProjects(
  database: SqlReader,
  { sort = 'updated', offset = 0, ...filter }: ProjectQuery = {},
): Promise<ProjectPage> {
  const { condition, parameters } = buildCondition(filter);
  // One row beyond the page tells whether another page follows.
  const rows = await database.query<ProjectSummary>(
    `SELECT ${PROJECT_COLUMNS},
       (SELECT count(*) ${FROM_OWN_SECTIONS}) AS sectionCount,
       (SELECT coalesce(sum(baluster_count * quantity), 0) ${FROM_OWN_SECTIONS}) AS balusterCount,
       (SELECT count(*) ${FROM_OWN_SECTIONS} AND status = 'fail') AS failingCount,
       (SELECT count(*) ${FROM_OWN_SECTIONS} AND status = 'invalid') AS invalidCount
     FROM projects WHERE ${condition} ORDER BY ${ORDER_BY[sort]} LIMIT ? OFFSET ?`,
    [...parameters, PROJECT_PAGE_SIZE + 1, offset],
  );
  return {
    projects: rows.slice(0, PROJECT_PAGE_SIZE),
    nextOffset: rows.length > PROJECT_PAGE_SIZE ? offset + PROJECT_PAGE_SIZE : null,
  };
}

export async function countProjects(
  database: SqlReader,
  filter: ProjectFilter = {},
): Promise<number> {
  const { condition, parameters } = buildCondition(filter);
  const [row] = await database.query<{ projectCount: number }>(
    `SELECT count(*) AS projectCount FROM projects WHERE ${condition}`,
    parameters,
  );
  return row?.projectCount ?? 0;
}

function buildCondition({ searchText = '', isArchived = false, clientName }: ProjectFilter) {
  const conditions = ['(archived_at IS NOT NULL) = ?'];
  const parameters: SqlValue[] = [Number(isArchived)];
  if (clientName !== undefined) {
    conditions.push('client_key = ?');
    parameters.push(foldText(clientName));
  }
  const words = foldText(searchText).split(' ').filter(Boolean);
  for (const word of words.slice(0, MAX_SEARCH_WORD_COUNT)) {
    // Unlike LIKE, instr has no wildcard characters.
    conditions.push('(instr(search_text, ?) OR instr(section_search_text, ?))');
    parameters.push(word, word);
  }
  return { condition: conditions.join(' AND '), parameters };
}
