import { foldText } from '../jobs/foldText';
import type { SqlReader } from './types';

const MAX_SUGGESTION_COUNT = 5;

/** Earlier clients whose name contains `typedText`, most recent first, as last spelled. */
export async function listClientSuggestions(
  database: SqlReader,
  typedText: string,
): Promise<string[]> {
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const rows = await database.query<{ clientName: string }>(
    `SELECT client_name AS clientName, max(updated_at) AS lastUsedAt FROM projects
     WHERE client_key <> '' AND instr(client_key, ?)
     GROUP BY client_key ORDER BY lastUsedAt DESC LIMIT ?`,
    [foldText(typedText), MAX_SUGGESTION_COUNT],
  );
  return rows.map((row) => row.clientName);
}

/** The client's earlier addresses that contain `typedText`, most recent first. */
export async function listClientAddresses(
  database: SqlReader,
  clientName: string,
  typedText = '',
): Promise<string[]> {
  const rows = await database.query<{ siteAddress: string }>(
    `SELECT site_address AS siteAddress FROM projects
     WHERE client_key = ? AND client_key <> '' AND site_address <> '' ORDER BY updated_at DESC`,
    [foldText(clientName)],
  );
  const typedKey = foldText(typedText);
  const addressesByKey = new Map<string, string>();
  for (const { siteAddress } of rows) {
    const key = foldText(siteAddress);
    if (key.includes(typedKey) && !addressesByKey.has(key)) addressesByKey.set(key, siteAddress);
  }
  return [...addressesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
