import { createBackup, writeBackupFile } from '@/lib/backup/createBackup';
import { parseBackup } from '@/lib/backup/parseBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { readBranding, readLogoBase64 } from '@/lib/database/branding';
import { updateStyle } from '@/lib/database/customStyles';
import { readLastBackup } from '@/lib/database/lastBackup';
import { readSection } from '@/lib/database/sections';
import { readWorksiteDefault } from '@/lib/settings/worksiteDefault';
import { DIRECTORIES } from '@/lib/storage/paths';
import {
  buildStyle,
  createTestStores,
  dumpRestorableTables,
  LOGO_BASE64,
  seedJobBook,
  seedProject,
} from '../../support/jobBuilders';

type TestStores = Awaited<ReturnType<typeof createTestStores>>;

let source: TestStores;
let records: Awaited<ReturnType<typeof seedJobBook>>;

beforeEach(async () => {
  source = await createTestStores();
  records = await seedJobBook(source);
});

async function restoreToEmptyStores() {
  const { path } = await writeBackupFile(source);
  const target = await createTestStores();
  await restoreBackup(target, parseBackup(source.files.readText(path) ?? ''));
  return target;
}

describe('round trip', () => {
  test('the test data fills every column of every table', async () => {
    for (const rows of Object.values(await dumpRestorableTables(source.database))) {
      const emptyColumns = Object.keys(rows[0]).filter(
        (column) => !rows.some((row) => row[column]),
      );
      expect(emptyColumns).toEqual([]);
    }
  });

  test('restores every column of every table', async () => {
    const { database } = await restoreToEmptyStores();
    expect(await dumpRestorableTables(database)).toEqual(
      await dumpRestorableTables(source.database),
    );
  });

  test('restores the logo', async () => {
    const { database, files } = await restoreToEmptyStores();
    expect(await readLogoBase64(files, await readBranding(database))).toBe(LOGO_BASE64);
  });

  test('restores the Worksite Mode default', async () => {
    const { keyValueStore } = await restoreToEmptyStores();
    expect(await readWorksiteDefault(keyValueStore)).toBe(true);
  });

  test('restores more records than one statement holds', async () => {
    for (let index = 0; index < 260; index += 1) await seedProject(source.database, {}, [{}]);
    const { database } = await restoreToEmptyStores();
    expect(await dumpRestorableTables(database)).toEqual(
      await dumpRestorableTables(source.database),
    );
  });

  test('restores a section that a style edit made invalid', async () => {
    await updateStyle(source.database, records.style.id, buildStyle({ widthMm: 2000 }));
    const { database } = await restoreToEmptyStores();
    expect((await readSection(database, records.section.id))?.snapshot.status).toBe('invalid');
  });
});

describe('the file', () => {
  test('is named by its date', async () => {
    expect((await writeBackupFile(source)).path).toMatch(/\/Evenrail-backup-2026-05-1\d\.json$/);
  });

  test('is ASCII', async () => {
    const { path } = await writeBackupFile(source);
    expect(source.files.readText(path)).toMatch(/^[ -~]+$/);
  });

  test('sets the date of the last backup', async () => {
    expect(await readLastBackup(source.database)).toBeNull();
    const { createdAt } = await writeBackupFile(source);
    expect(await readLastBackup(source.database)).toMatchObject({ createdAt });
  });

  test('replaces the one before', async () => {
    await writeBackupFile(source);
    const { path } = await writeBackupFile(source);
    const paths = source.files.listPaths();
    expect(paths.filter((other) => other.startsWith(DIRECTORIES.backups))).toEqual([path]);
  });

  test('leaves out a missing logo', async () => {
    await source.files.deleteDirectory(DIRECTORIES.logos);
    expect((await createBackup(source)).branding.logoPngBase64).toBeNull();
  });

  test('leaves out a damaged logo', async () => {
    await source.files.writeText(source.files.listPaths()[0], 'damaged');
    expect((await createBackup(source)).branding.logoPngBase64).toBeNull();
  });
});
