import { writeBackupFile } from '@/lib/backup/createBackup';
import { describeBackupError } from '@/lib/messages/describeBackupError';

import { useShareFile } from './useShareFile';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

export function useBackUp() {
  const stores = useStores();
  const shareFile = useShareFile();
  const { runWrite, isPending } = useWrite(() => writeBackupFile(stores), {
    describeError: describeBackupError,
  });

  async function shareBackup() {
    const result = await runWrite();
    if (result.ok) await shareFile(result.value.path, 'json');
  }

  return { shareBackup, isPending };
}
