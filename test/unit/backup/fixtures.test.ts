import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseBackup } from '@/lib/backup/parseBackup';
import { previewRestore, restoreBackup } from '@/lib/backup/restoreBackup';
import { listProjects } from '@/lib/database/projectList';
import { createTestStores, dumpRestorableTables } from '../../support/jobBuilders';
import { createSqliteConnection } from '../../support/sqliteConnection';

// Both fixtures hold the same job book, as version 1 wrote it. They must never be regenerated.
const FIXTURES_DIRECTORY = join(__dirname, '../../fixtures');
const backup = parseBackup(readFileSync(join(FIXTURES_DIRECTORY, 'backup-v1.json'), 'utf8'));

let directory: string;
let stores: Awaited<ReturnType<typeof createTestStores>>;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'evenrail-'));
  const path = join(directory, 'copy.sqlite');
  copyFileSync(join(FIXTURES_DIRECTORY, 'database-v1.sqlite'), path);
  stores = await createTestStores(createSqliteConnection(path));
});

afterEach(async () => {
  await stores.database.close();
  rmSync(directory, { recursive: true });
});

test('the version 1 database opens and is searchable', async () => {
  const { projects } = await listProjects(stores.database, { searchText: 'cafe stair' });
  expect(projects).toMatchObject([{ name: 'Back deck', sectionCount: 2, failingCount: 1 }]);
});

test('the version 1 backup restores to the data of the version 1 database', async () => {
  const target = await createTestStores();
  await restoreBackup(target, backup);
  expect(await dumpRestorableTables(target.database)).toEqual(
    await dumpRestorableTables(stores.database),
  );
});

test('the version 1 backup adds no project to the version 1 database', async () => {
  expect((await previewRestore(stores, backup)).projects.unchangedCount).toBe(2);
});
