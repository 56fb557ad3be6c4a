import { replaceLogo, updateBranding } from '../../src/lib/database/branding';
import { createRule } from '../../src/lib/database/customRules';
import { createStyle } from '../../src/lib/database/customStyles';
import { openDatabase } from '../../src/lib/database/openDatabase';
import { archiveProject, createProject } from '../../src/lib/database/projects';
import { createSection } from '../../src/lib/database/sections';
import { updateSettings } from '../../src/lib/database/settings';
import type { Database, SqlReader, Stores } from '../../src/lib/database/types';
import type {
  ProjectFields,
  RuleFields,
  SectionFields,
  StyleFields,
} from '../../src/lib/jobs/types';
import { writeWorksiteDefault } from '../../src/lib/settings/worksiteDefault';
import type { KeyValueStore, SqlValue } from '../../src/lib/storage/types';
import { buildFlatInputs, buildSection } from './layoutBuilders';
import { createMemoryFileStore } from './memoryFileStore';
import { createSqliteConnection } from './sqliteConnection';

/** A transparent pixel. */
export const LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

let idCount = 0;

/** Empty stores. Ids are unique across stores, and the clock advances on every read. */
export async function createTestStores(connection = createSqliteConnection()) {
  let time = Date.UTC(2026, 4, 14, 12);
  const database = await openDatabase(connection, {
    createId: () => `id-${String((idCount += 1)).padStart(6, '0')}`,
    getTime: () => (time += 1000),
  });
  const values = new Map<string, string>();
  const keyValueStore: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { connection, database, keyValueStore, files: createMemoryFileStore() };
}

export function buildProject(overrides: Partial<ProjectFields> = {}): ProjectFields {
  return { name: 'Back deck', clientName: '', siteAddress: '', notes: '', ...overrides };
}

export function buildStyle(overrides: Partial<StyleFields> = {}): StyleFields {
  return {
    name: 'Shop cedar',
    material: 'wood',
    profile: 'square',
    widthMm: 38.1,
    narrowestWidthMm: 38.1,
    depthMm: 38.1,
    defaultLengthMm: 914.4,
    ...overrides,
  };
}

export function buildRule(overrides: Partial<RuleFields> = {}): RuleFields {
  return {
    name: 'County rule',
    citation: 'Sample code 1.2',
    appliesTo: 'both',
    maxOpeningMm: 101.6,
    triangleLimitMm: null,
    triangleCitation: null,
    ...overrides,
  };
}

export async function seedProject(
  database: Database,
  projectOverrides: Partial<ProjectFields> = {},
  sectionOverrides: Partial<SectionFields>[] = [],
) {
  const project = await createProject(database, buildProject(projectOverrides));
  const sections = [];
  for (const overrides of sectionOverrides) {
    sections.push(await createSection(database, project.id, buildSection(overrides)));
  }
  return { project, sections };
}

/** Gives every column that a backup covers a value, in at least one row. */
export async function seedJobBook({ database, files, keyValueStore }: Stores) {
  const style = await createStyle(database, buildStyle());
  const triangle = { triangleLimitMm: 150, triangleCitation: 'Sample code 1.3' };
  const rule = await createRule(database, buildRule(triangle));
  const project = await createProject(
    database,
    buildProject({
      clientName: 'Café Sample',
      siteAddress: '14 Example Road',
      notes: 'Gate 🔨\n"B"',
    }),
  );
  const section = await createSection(
    database,
    project.id,
    buildSection({ baluster: { kind: 'style', styleId: style.id }, codeRuleId: rule.id }),
  );
  const steps = { riseMm: 190.5, treadMm: 254, nosingMm: 25.4 };
  const slope = { kind: 'steps', ...steps, railClearanceMm: 76.2 } as const;
  const stair = await createSection(database, project.id, {
    ...buildSection({ label: 'Stair', quantity: 2, notes: 'Both sides' }),
    inputs: { ...buildFlatInputs(), kind: 'rake', runAxis: 'slope', slope },
    baluster: { kind: 'custom', widthMm: 31.75, narrowestWidthMm: 15.875 },
    balusterHeightMm: 812.8,
    postCount: 4,
  });
  const common = { postWidthMm: 88.9, overrideCount: null, markReference: 'nearEdge' } as const;
  const { project: archivedProject } = await seedProject(database, { name: 'Loft' }, [
    { label: 'Open stair', inputs: { kind: 'treads', ...common, ...steps, treadCount: 12 } },
  ]);
  await archiveProject(database, archivedProject.id);

  const contact = { licenseLine: 'License 000000', contactLine: '555-0100' };
  await updateBranding(database, { companyName: 'Sample Railing Co.', ...contact });
  await replaceLogo(database, files, LOGO_BASE64);
  await updateSettings(database, {
    units: 'metric',
    precision: 8,
    paperSize: 'a4',
    defaultCodeRuleId: rule.id,
  });
  await writeWorksiteDefault(keyValueStore, true);
  return { style, rule, project, section, stair, archivedProject };
}

/** Every row of every table, by the database's own table list, without `omittedColumns`. */
export async function dumpTables(database: SqlReader, omittedColumns: string[] = []) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const dump: Record<string, Record<string, SqlValue>[]> = {};
  for (const { name } of tables) {
    const columns = await database.query<{ name: string }>(
      'SELECT name FROM pragma_table_info(?)',
      [name],
    );
    const names = columns
      .map((column) => column.name)
      .filter((columnName) => !omittedColumns.includes(columnName));
    dump[name] = await database.query(`SELECT ${names.join(', ')} FROM ${name} ORDER BY id`);
  }
  return dump;
}

/** Leaves out what restore creates afresh, and the date of the phone's own last backup. */
export async function dumpRestorableTables(database: SqlReader) {
  const { last_backup, ...tables } = await dumpTables(database, ['computed_at', 'logo_path']);
  return tables;
}
