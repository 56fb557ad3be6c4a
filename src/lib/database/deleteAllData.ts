import { STORAGE_KEYS } from '../storage/keys';
import { DIRECTORIES } from '../storage/paths';
import type { SqlReader, Stores } from './types';
import { TABLES } from './writeRows';

export interface DataCounts {
  /** Includes archived projects. */
  projectCount: number;
  sectionCount: number;
  styleCount: number;
  ruleCount: number;
  hasBranding: boolean;
}

export async function countAllData(database: SqlReader): Promise<DataCounts> {
  const [row] = await database.query<Record<keyof DataCounts, number>>(
    `SELECT
       (SELECT count(*) FROM projects) AS projectCount,
       (SELECT count(*) FROM sections) AS sectionCount,
       (SELECT count(*) FROM custom_styles) AS styleCount,
       (SELECT count(*) FROM custom_rules) AS ruleCount,
       (SELECT count(*) FROM branding
        WHERE company_name || license_line || contact_line <> '' OR logo_path IS NOT NULL
       ) AS hasBranding`,
  );
  if (!row) throw new Error('SELECT without FROM returned no row');
  return { ...row, hasBranding: row.hasBranding > 0 };
}

/** Deletes rows first, so that none references a missing file. A retry finishes a failed call. */
export async function deleteAllData({ database, files, keyValueStore }: Stores): Promise<void> {
  await database.write(async (transaction) => {
    for (const table of TABLES) await transaction.run(`DELETE FROM ${table}`);
  });
  for (const key of Object.values(STORAGE_KEYS)) await keyValueStore.removeItem(key);
  for (const directory of Object.values(DIRECTORIES)) await files.deleteDirectory(directory);
}
