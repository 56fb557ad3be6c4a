import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Database } from '@/lib/database/types';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { useDatabase } from '@/providers/DatabaseProvider';

import { useDialogs } from './useDialogs';
import { useExclusiveTask } from './useExclusiveTask';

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
export function useWrite<Args extends unknown[], Value>(
  write: (database: Database, ...args: Args) => Promise<Value>,
  { isSingleUse = false, describeError = describeSaveError }: WriteOptions = {},
) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showMessage } = useDialogs();
  const { runTask, pendingTask } = useExclusiveTask<'write'>();
  const hasSucceeded = useRef(false);

  async function writeAndRefresh(args: Args): Promise<WriteResult<Value>> {
    try {
      const value = await write(database, ...args);
      hasSucceeded.current = true;
      return { ok: true, value };
    } catch (error) {
      showMessage(describeError(error));
      return { ok: false };
    } finally {
      // A write that spans stores may have committed before it failed.
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
    }
  }

  async function runWrite(...args: Args): Promise<WriteResult<Value>> {
    if (isSingleUse && hasSucceeded.current) return { ok: false };
    return (await runTask('write', () => writeAndRefresh(args))) ?? { ok: false };
  }

  return { runWrite, isPending: pendingTask !== null };
}
