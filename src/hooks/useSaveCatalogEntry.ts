import type { Database } from '@/lib/database/types';
import type { EditImpact } from '@/lib/jobs/types';
import { describeEditImpact } from '@/lib/messages/describeEditImpact';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { useDatabase } from '@/providers/DatabaseProvider';

import { useDialogs } from './useDialogs';
import { useWrite, type WriteResult } from './useWrite';

export interface EntryOperations<Fields> {
  createEntry: (database: Database, fields: Fields) => Promise<{ id: string }>;
  previewEdit: (database: Database, id: string, fields: Fields) => Promise<EditImpact>;
  updateEntry: (database: Database, id: string, fields: Fields) => Promise<EditImpact>;
}

/**
 * Creates a custom style or rule, or updates `entryId`, and resolves to its id. An update that
 * changes saved sections needs the user's confirmation.
 */
export function useSaveCatalogEntry<Fields>(
  { createEntry, previewEdit, updateEntry }: EntryOperations<Fields>,
  entryId: string | undefined,
) {
  const database = useDatabase();
  const { requestConfirmation, showMessage } = useDialogs();

  async function writeEntry(target: Database, fields: Fields): Promise<string> {
    if (entryId === undefined) return (await createEntry(target, fields)).id;
    await updateEntry(target, entryId, fields);
    return entryId;
  }
  const { runWrite } = useWrite(writeEntry, { isSingleUse: true });

  async function confirmEdit(id: string, fields: Fields): Promise<boolean> {
    try {
      const impact = await previewEdit(database, id, fields);
      if (impact.changedCount === 0) return true;
      return await requestConfirmation({
        ...describeEditImpact(impact),
        confirmLabel: 'Save and recalculate',
        cancelLabel: 'Keep editing',
      });
    } catch (error) {
      showMessage(describeSaveError(error));
      return false;
    }
  }

  return async function saveEntry(fields: Fields): Promise<WriteResult<string>> {
    const isConfirmed = entryId === undefined || (await confirmEdit(entryId, fields));
    return isConfirmed ? runWrite(fields) : { ok: false };
  };
}
