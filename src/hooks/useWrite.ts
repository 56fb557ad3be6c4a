import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Database } from '@/lib/database/types';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { useDatabase } from '@/providers/DatabaseProvider';

import { useDialogs } from './useDialogs';

export type WriteResult<Value> = { ok: true; value: Value } | { ok: false };

interface WriteOptions {
  /** Ignores every call after the first success: for a screen that closes once it has saved. */
  isSingleUse?: boolean;
  describeError?: (error: unknown) => string;
}

/**
 * Wraps a write. `runWrite` ignores calls while one is pending, refreshes every query before it
 * resolves, and reports a failure in a dialog.
 */
export function useWrite<Parameters extends unknown[], Value>(
  write: (database: Database, ...parameters: Parameters) => Promise<Value>,
  { isSingleUse = false, describeError = describeSaveError }: WriteOptions = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showMessage } = useDialogs();
  const isLocked = useRef(false);
  const [isPending, setPending] = useState(false);

  async function runWrite(...parameters: Parameters): Promise<WriteResult<Value>> {
    if (isLocked.current) return { ok: false };
    isLocked.current = true;
    setPending(true);

    let result: WriteResult<Value> = { ok: false };
    try {
      result = { ok: true, value: await write(database, ...parameters) };
    } catch (error) {
      showMessage(describeError(error));
    }

    // A write that spans stores may have committed before it failed, so this runs in both cases.
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.invalidateQueries();
    isLocked.current = result.ok && isSingleUse;
    setPending(false);
    return result;
  }

  return { runWrite, isPending };
}
