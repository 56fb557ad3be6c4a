import type { BalusterStyle } from '../catalog/types';
import { styleSchema } from '../jobs/catalogSchemas';
import type { StyleFields } from '../jobs/types';
import {
  createEntry,
  deleteEntry,
  previewEntryEdit,
  updateEntry,
  type EntryType,
} from './customEntries';
import type { Database } from './types';
import type { Row } from './writeRows';

const STYLE_TYPE: EntryType<StyleFields> = {
  recordType: 'style',
  table: 'custom_styles',
  catalogKey: 'styles',
  schema: styleSchema,
  toRow: toStyleRow,
};

export function createStyle(database: Database, fields: StyleFields): Promise<BalusterStyle> {
  return createEntry(database, STYLE_TYPE, fields);
}

export function previewStyleEdit(database: Database, id: string, fields: StyleFields) {
  return previewEntryEdit(database, STYLE_TYPE, id, fields);
}

export function updateStyle(database: Database, id: string, fields: StyleFields) {
  return updateEntry(database, STYLE_TYPE, id, fields);
}

export function deleteStyle(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteEntry(transaction, STYLE_TYPE, id));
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
