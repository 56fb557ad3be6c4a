import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Backup } from '@/lib/backup/backupSchema';
import { readBackupFile } from '@/lib/backup/parseBackup';
import { previewRestore, restoreBackup } from '@/lib/backup/restoreBackup';
import type { RestoreSummary } from '@/lib/backup/types';
import { describeReadError } from '@/lib/messages/describeRestore';
import { useServices } from '@/providers/ServicesProvider';

import { useExclusiveTask } from './useExclusiveTask';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

type RestoreState =
  | { stage: 'idle'; errorMessage?: string }
  | { stage: 'review'; fileName: string; backup: Backup; summary: RestoreSummary }
  | { stage: 'finished'; summary: RestoreSummary };

export function useRestore() {
  const stores = useStores();
  const { documentPicker } = useServices();
  const { runTask, pendingTask } = useExclusiveTask<'read'>();
  const [state, setState] = useState<RestoreState>({ stage: 'idle' });
  const [percent, setPercent] = useState(0);
  const { runWrite, isPending: isRestoring } = useWrite((_database, backup: Backup) =>
    restoreBackup(stores, backup, (fraction) => setPercent(Math.floor(fraction * 100))),
  );

  const resetFlow = () => setState({ stage: 'idle' });

  // Going back closes the review, and does nothing while the transaction runs.
  usePreventRemove(state.stage === 'review', () => {
    if (!isRestoring) resetFlow();
  });

  async function readPickedFile() {
    resetFlow();
    try {
      const file = await documentPicker.pickDocument();
      if (!file) return;
      const backup = await readBackupFile(file).finally(() => file.discardCopy());
      const summary = await previewRestore(stores, backup);
      setState({ stage: 'review', fileName: file.name, backup, summary });
    } catch (error) {
      setState({ stage: 'idle', errorMessage: describeReadError(error) });
    }
  }

  async function startRestore(backup: Backup) {
    const result = await runWrite(backup);
    if (result.ok) setState({ stage: 'finished', summary: result.value });
  }

  return {
    state,
    isReading: pendingTask !== null,
    percent: isRestoring ? percent : null,
    chooseFile: () => runTask('read', readPickedFile),
    startRestore,
    resetFlow,
  };
}
