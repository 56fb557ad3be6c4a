import { MIGRATIONS } from '@/lib/database/migrations';
import { countProjects } from '@/lib/database/projectList';
import { insertProject } from '@/lib/database/projectRows';
import { createProject, readProject } from '@/lib/database/projects';
import { describeOpenError, describeSaveError } from '@/lib/messages/describeStorageError';
import { buildProject, createTestStores, dumpTables, seedProject } from '../../support/jobBuilders';
import { createSqliteConnection } from '../../support/sqliteConnection';

describe('openDatabase', () => {
  test('migrates an empty database to the latest version', async () => {
    const { database } = await createTestStores();
    expect(await database.query('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  test('turns foreign keys on', async () => {
    const { database } = await createTestStores();
    expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('keeps the data of a database that is up to date', async () => {
    const { connection, database } = await createTestStores();
    const { project } = await seedProject(database);
    const reopened = await createTestStores(connection);
    expect(await readProject(reopened.database, project.id)).toEqual(project);
  });

  test('refuses a newer database and changes nothing', async () => {
    const { connection, database } = await createTestStores();
    await seedProject(database);
    await connection.execAsync('PRAGMA user_version = 99');
    const before = await dumpTables(database);

    const error = await createTestStores(connection).catch((caught) => caught);

    expect(describeOpenError(error).title).toBe('Update Evenrail');
    expect(await dumpTables(database)).toEqual(before);
    expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });

  test('succeeds on retry after a full disk stopped a migration', async () => {
    const connection = createSqliteConnection();
    await connection.execAsync('PRAGMA max_page_count = 5');
    const error = await createTestStores(connection).catch((caught) => caught);
    expect(describeOpenError(error).title).toBe('Your phone is full');

    await connection.execAsync('PRAGMA max_page_count = 1000');
    const { database } = await createTestStores(connection);
    expect(await countProjects(database)).toBe(0);
  });
});

describe('transactions', () => {
  test('a read waits for a transaction and sees none of it after a rollback', async () => {
    const { database } = await createTestStores();
    let pendingCount;
    const write = database.write(async (transaction) => {
      await insertProject(transaction, buildProject());
      pendingCount = countProjects(database);
      await new Promise(setImmediate);
      throw new Error('Callback failed');
    });
    await expect(write).rejects.toThrow('Callback failed');
    expect(await pendingCount).toBe(0);
  });

  test('concurrent writes all commit', async () => {
    const { database } = await createTestStores();
    await Promise.all([1, 2, 3].map(() => createProject(database, buildProject())));
    expect(await countProjects(database)).toBe(3);
  });
});

describe('a full database', () => {
  const largeProject = buildProject({ notes: 'x'.repeat(4000) });

  async function createFullStores() {
    const stores = await createTestStores();
    await seedProject(stores.database, {}, [{}]);
    // SQLite raises a limit below the present size to that size.
    await stores.connection.execAsync('PRAGMA max_page_count = 1');
    return stores;
  }

  test('asks the user to free up space', async () => {
    const { database } = await createFullStores();
    const error = await createProject(database, largeProject).catch((caught) => caught);
    expect(describeSaveError(error)).toBe('Could not save — free up space');
  });

  test('keeps its data', async () => {
    const { database } = await createFullStores();
    const before = await dumpTables(database);
    await expect(createProject(database, largeProject)).rejects.toThrow('full');
    expect(await dumpTables(database)).toEqual(before);
  });

  test('saves once space is freed', async () => {
    const { connection, database } = await createFullStores();
    await expect(createProject(database, largeProject)).rejects.toThrow('full');
    await connection.execAsync('PRAGMA max_page_count = 1000');
    await createProject(database, largeProject);
    expect(await countProjects(database)).toBe(2);
  });
});
