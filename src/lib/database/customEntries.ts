import type { ZodMiniType } from 'zod/mini';
import type { Catalog } from '../catalog/types';
import { summarizeChanges } from '../jobs/snapshot';
import type { CatalogReference, EditImpact } from '../jobs/types';
import { readCatalog } from './catalog';
import { evaluateUsages, listUsages, recalculateUsages } from './catalogUsage';
import { StorageError } from './errors';
import { parseInput } from './parseInput';
import type { Database, Transaction } from './types';
import { insertRows, upsertRows, type Row, type Table } from './writeRows';

type Entry<Fields> = Fields & { id: string; builtIn: boolean };

/** What differs between the storage of custom styles and of custom rules. */
export interface EntryType<Fields> {
  recordType: CatalogReference['recordType'];
  table: Table;
  catalogKey: keyof Catalog;
  schema: ZodMiniType<Fields>;
  toRow(entry: Entry<Fields>): Row;
}

export function createEntry<Fields>(
  database: Database,
  type: EntryType<Fields>,
  fields: Fields,
): Promise<Entry<Fields>> {
  return database.write(async (transaction) => {
    const entry = parseEntry(type, transaction.createId(), fields);
    await insertRows(transaction, type.table, [type.toRow(entry)]);
    return entry;
  });
}

export function previewEntryEdit<Fields>(
  database: Database,
  type: EntryType<Fields>,
  id: string,
  fields: Fields,
): Promise<EditImpact> {
  return database.read(async (reader) => {
    const catalog = await readCatalog(reader);
    const reference = requireCustomEntry(catalog, type, id);
    const edited = { ...catalog, [type.catalogKey]: [parseEntry(type, id, fields)] };
    return summarizeChanges(await evaluateUsages(reader, reference, edited, database.getTime()));
  });
}

export function updateEntry<Fields>(
  database: Database,
  type: EntryType<Fields>,
  id: string,
  fields: Fields,
): Promise<EditImpact> {
  return database.write(async (transaction) => {
    const reference = requireCustomEntry(await readCatalog(transaction), type, id);
    await upsertRows(transaction, type.table, [type.toRow(parseEntry(type, id, fields))]);
    return recalculateUsages(transaction, reference);
  });
}

/** Built-in entries are not rows, so no foreign key can protect a section's references. */
export async function deleteEntry<Fields>(
  transaction: Transaction,
  type: EntryType<Fields>,
  id: string,
): Promise<void> {
  const reference = requireCustomEntry(await readCatalog(transaction), type, id);
  const sectionCount = (await listUsages(transaction, reference)).length;
  if (sectionCount > 0) {
    throw new StorageError({ code: 'inUse', recordType: type.recordType, sectionCount });
  }
  await transaction.run(`DELETE FROM ${type.table} WHERE id = ?`, [id]);
}

function requireCustomEntry<Fields>(
  catalog: Catalog,
  type: EntryType<Fields>,
  id: string,
): CatalogReference {
  const reference = { recordType: type.recordType, id };
  const entry = catalog[type.catalogKey].find((candidate) => candidate.id === id);
  if (!entry) throw new StorageError({ code: 'notFound', ...reference });
  if (entry.builtIn) throw new StorageError({ code: 'builtIn', ...reference });
  return reference;
}

function parseEntry<Fields>(type: EntryType<Fields>, id: string, fields: Fields): Entry<Fields> {
  return { ...parseInput(type.schema, fields), id, builtIn: false };
}
