import { splitIntoChunks } from '../splitIntoChunks';
import type { SqlValue } from '../storage/types';
import type { Transaction } from './types';

export const TABLES = [
  'sections',
  'projects',
  'custom_styles',
  'custom_rules',
  'branding',
  'settings',
  'last_backup',
] as const;

export type Table = (typeof TABLES)[number];

/** Keys are column names and go into the SQL text: they must never come from input. */
export type Row = Record<string, SqlValue>;

/** The id of the only row of `branding`, `settings` and `last_backup`. */
export const SINGLETON_ID = 1;

/** Keeps the widest table far below SQLite's limit of 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 250;

/** All rows must have the same keys in the same order. */
export function insertRows(transaction: Transaction, table: Table, rows: Row[]): Promise<void> {
  return runInserts(transaction, table, rows, '');
}

/** Unlike INSERT OR REPLACE, this keeps the other columns and does not cascade. */
export function upsertRows(transaction: Transaction, table: Table, rows: Row[]): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  return runInserts(transaction, table, rows, conflictClause);
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function splitIntoBatches<Item>(items: Item[], batchSize = ROWS_PER_STATEMENT): Item[][] {
  return splitIntoChunks(items, batchSize);
}

async function runInserts(
  transaction: Transaction,
  table: Table,
  rows: Row[],
  conflictClause: string,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const tuple = `(${createPlaceholders(columns.length)})`;
  for (const batch of splitIntoBatches(rows)) {
    const tuples = batch.map(() => tuple).join(', ');
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples} ${conflictClause}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
