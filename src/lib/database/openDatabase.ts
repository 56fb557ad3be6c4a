import type { SqlConnection } from '../storage/types';
import { StorageError } from './errors';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';
import type { Database, DatabaseEnvironment, SqlReader, Transaction } from './types';

/** On rejection the connection stays open, and the caller may retry with it or close it. */
export async function openDatabase(
  connection: SqlConnection,
  environment: DatabaseEnvironment,
): Promise<Database> {
  await applyMigrations(connection);
  // With foreign keys on, a migration that rebuilds a table would cascade to its children.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  return createDatabase(connection, environment);
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError({ code: 'newerDatabase', version });

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

function createDatabase(connection: SqlConnection, environment: DatabaseEnvironment): Database {
  const createId = () => environment.createId();
  const getTime = () => environment.getTime();
  const query: SqlReader['query'] = (sql, parameters = []) =>
    connection.getAllAsync(sql, parameters);
  const run: Transaction['run'] = async (sql, parameters = []) => {
    await connection.runAsync(sql, parameters);
  };

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    // The rejection reaches the caller through `result` and must not stop later tasks.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    createId,
    getTime,
    query: (sql, parameters) => enqueueTask(() => query(sql, parameters)),
    read: (callback) => enqueueTask(() => callback({ query })),
    write: (callback) =>
      enqueueTask(() =>
        runTransaction(connection, () => callback({ query, run, createId, time: getTime() })),
      ),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
