import type { FileStore, KeyValueStore, SqlValue } from '../storage/types';

export interface DatabaseEnvironment {
  createId(): string;
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

/** A `Database` or a `Transaction`, so that one query function serves both. */
export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** The timestamp of everything that the transaction writes. */
  time: number;
  createId(): string;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
}

/**
 * Runs one operation at a time, in call order. A callback must use its argument: awaiting the
 * `Database` inside it deadlocks.
 */
export interface Database extends SqlReader, DatabaseEnvironment {
  /** Runs several queries with no write between them. */
  read<Result>(callback: (reader: SqlReader) => Promise<Result>): Promise<Result>;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface Stores {
  database: Database;
  files: FileStore;
  keyValueStore: KeyValueStore;
}
