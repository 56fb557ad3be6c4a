import type { BalusterStyle } from '../catalog/types';
import { styleSchema } from '../jobs/catalogSchemas';
import { summarizeChanges } from '../jobs/snapshot';
import type { EditImpact, SectionUsage, StyleFields } from '../jobs/types';
import { readCatalog } from './catalog';
import {
  assertCustomEntry,
  assertDeletable,
  evaluateUsages,
  listUsages,
  recalculateUsages,
} from './catalogUsage';
import { parseInput } from './parseInput';
import type { Database, SqlReader } from './types';
import { insertRows, upsertRows, type Row } from './writeRows';

export function createStyle(database: Database, fields: StyleFields): Promise<BalusterStyle> {
  return database.write(async (transaction) => {
    const style = parseStyle(transaction.createId(), fields);
    await insertRows(transaction, 'custom_styles', [toStyleRow(style)]);
    return style;
  });
}

export function previewStyleEdit(
  database: Database,
  id: string,
  fields: StyleFields,
): Promise<EditImpact> {
  const reference = { recordType: 'style', id } as const;
  return database.read(async (reader) => {
    const catalog = await readCatalog(reader);
    assertCustomEntry(catalog, reference);
    const edited = { ...catalog, styles: [parseStyle(id, fields)] };
    return summarizeChanges(await evaluateUsages(reader, reference, edited, database.getTime()));
  });
}

export function updateStyle(
  database: Database,
  id: string,
  fields: StyleFields,
): Promise<EditImpact> {
  const reference = { recordType: 'style', id } as const;
  return database.write(async (transaction) => {
    assertCustomEntry(await readCatalog(transaction), reference);
    await upsertRows(transaction, 'custom_styles', [toStyleRow(parseStyle(id, fields))]);
    return recalculateUsages(transaction, reference);
  });
}

export function listSectionsUsingStyle(database: SqlReader, id: string): Promise<SectionUsage[]> {
  return listUsages(database, { recordType: 'style', id });
}

export function deleteStyle(database: Database, id: string): Promise<void> {
  return database.write(async (transaction) => {
    await assertDeletable(transaction, { recordType: 'style', id });
    await transaction.run('DELETE FROM custom_styles WHERE id = ?', [id]);
  });
}

export function toStyleRow(style: BalusterStyle): Row {
  return {
    id: style.id,
    name: style.name,
    material: style.material,
    profile: style.profile,
    width_mm: style.widthMm,
    narrowest_width_mm: style.narrowestWidthMm,
    depth_mm: style.depthMm,
    default_length_mm: style.defaultLengthMm,
  };
}

function parseStyle(id: string, fields: StyleFields): BalusterStyle {
  return { ...parseInput(styleSchema, fields), id, builtIn: false };
}
