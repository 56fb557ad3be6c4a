import type { Database, SqlReader } from './types';
import { SINGLETON_ID, upsertRows } from './writeRows';

export interface LastBackup {
  createdAt: number;
  /** Holds the one backup file that the app keeps. Relative to the document directory. */
  directory: string;
}

export async function readLastBackup(database: SqlReader): Promise<LastBackup | null> {
  const [row] = await database.query<LastBackup>(
    'SELECT created_at AS createdAt, directory FROM last_backup',
  );
  return row ?? null;
}

/** Resolves to the record that was replaced. */
export function replaceLastBackup(
  database: Database,
  { createdAt, directory }: LastBackup,
): Promise<LastBackup | null> {
  return database.write(async (transaction) => {
    const previous = await readLastBackup(transaction);
    const row = { id: SINGLETON_ID, created_at: createdAt, directory };
    await upsertRows(transaction, 'last_backup', [row]);
    return previous;
  });
}
