import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackupFile } from '@/lib/backup/createBackup';
import { countAllData, deleteAllData } from '@/lib/database/deleteAllData';
import { STORAGE_KEYS } from '@/lib/storage/keys';
import { DIRECTORIES } from '@/lib/storage/paths';
import { createTestStores, dumpTables, seedJobBook } from '../../support/jobBuilders';
import { createSqliteConnection } from '../../support/sqliteConnection';

test('counts what would be deleted', async () => {
  const stores = await createTestStores();
  await seedJobBook(stores);
  expect(await countAllData(stores.database)).toEqual({
    projectCount: 2,
    sectionCount: 3,
    styleCount: 1,
    ruleCount: 1,
    hasBranding: true,
  });
});

test('empties every table that the database has', async () => {
  const stores = await createTestStores();
  await seedJobBook(stores);
  await writeBackupFile(stores);
  expect(Object.values(await dumpTables(stores.database))).not.toContainEqual([]);

  await deleteAllData(stores);

  expect(Object.values(await dumpTables(stores.database)).flat()).toEqual([]);
});

test('deletes the logo, exported PDFs and backups', async () => {
  const stores = await createTestStores();
  await seedJobBook(stores);
  await writeBackupFile(stores);
  await stores.files.writeText(`${DIRECTORIES.exports}/Back deck.pdf`, '%PDF');
  await deleteAllData(stores);
  expect(stores.files.listPaths()).toEqual([]);
});

test.each(Object.values(STORAGE_KEYS))('removes the key %s', async (key) => {
  const stores = await createTestStores();
  await stores.keyValueStore.setItem(key, 'true');
  await deleteAllData(stores);
  expect(await stores.keyValueStore.getItem(key)).toBeNull();
});

test('leaves no deleted text in the database file', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'evenrail-'));
  const path = join(directory, 'test.db');
  const stores = await createTestStores(createSqliteConnection(path));
  await seedJobBook(stores);
  expect(readFileSync(path, 'latin1')).toContain('Example Road');

  await deleteAllData(stores);

  expect(readFileSync(path, 'latin1')).not.toMatch(/example road|sample|cedar/i);
  await stores.database.close();
  rmSync(directory, { recursive: true });
});
