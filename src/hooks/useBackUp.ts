import { writeBackupFile } from '@/lib/backup/createBackup';
import { describeBackupError } from '@/lib/messages/describeBackupError';

import { useExclusiveTask } from './useExclusiveTask';
import { useShareFile } from './useShareFile';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

export function useBackUp() {
  const stores = useStores();
  const shareFile = useShareFile();
  const { runTask } = useExclusiveTask<'backUp'>();
  const { runWrite, isPending } = useWrite(() => writeBackupFile(stores), {
    describeError: describeBackupError,
  });

  async function writeAndShare() {
    const result = await runWrite();
    if (result.ok) await shareFile(result.value.path, 'json');
  }

  // The task lasts until the share sheet closes, because a new backup deletes the shared file.
  const shareBackup = () => runTask('backUp', writeAndShare);

  return { shareBackup, isPending };
}
