import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/lib/storage/types';

/** Real SQLite behind expo-sqlite's async interface. Without `path`, it is in memory. */
export function createSqliteConnection(path?: string): SqlConnection {
  const database = new Database(path);
  // This build starts with foreign keys on, and expo-sqlite with them off.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),
  };
}
