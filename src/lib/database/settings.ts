import { getDefaultSettings } from '../settings/getDefaultSettings';
import { settingsSchema } from '../settings/schemas';
import type { Region, Settings, StoredSettings } from '../settings/types';
import { readCatalog } from './catalog';
import { StorageError } from './errors';
import { parseInput } from './parseInput';
import type { Database, SqlReader, Transaction } from './types';
import { SINGLETON_ID, upsertRows } from './writeRows';

const UNSET_SETTINGS: StoredSettings = {
  units: null,
  precision: null,
  defaultCodeRuleId: null,
  paperSize: null,
};

export async function readStoredSettings(database: SqlReader): Promise<StoredSettings> {
  const [row] = await database.query<StoredSettings>(
    `SELECT units, precision, default_code_rule_id AS defaultCodeRuleId, paper_size AS paperSize
     FROM settings`,
  );
  return row ?? UNSET_SETTINGS;
}

export async function readSettings(database: SqlReader, region: Region): Promise<Settings> {
  const stored = await readStoredSettings(database);
  const defaults = getDefaultSettings(region);
  return {
    units: stored.units ?? defaults.units,
    precision: stored.precision ?? defaults.precision,
    defaultCodeRuleId: stored.defaultCodeRuleId ?? defaults.defaultCodeRuleId,
    paperSize: stored.paperSize ?? defaults.paperSize,
  };
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async (transaction) => {
    const stored = await readStoredSettings(transaction);
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
    const settings = parseInput(settingsSchema, {
      ...stored,
      ...Object.fromEntries(definedChanges),
    });
    if (changes.defaultCodeRuleId !== undefined) {
      await assertRuleExists(transaction, changes.defaultCodeRuleId);
    }
    await writeSettings(transaction, settings);
  });
}

export function writeSettings(transaction: Transaction, settings: StoredSettings): Promise<void> {
  return upsertRows(transaction, 'settings', [
    {
      id: SINGLETON_ID,
      units: settings.units,
      precision: settings.precision,
      default_code_rule_id: settings.defaultCodeRuleId,
      paper_size: settings.paperSize,
    },
  ]);
}

async function assertRuleExists(reader: SqlReader, id: string): Promise<void> {
  const { rules } = await readCatalog(reader);
  if (!rules.some((rule) => rule.id === id)) {
    throw new StorageError({ code: 'notFound', recordType: 'rule', id });
  }
}
