import { countAllData, deleteAllData } from '@/lib/database/deleteAllData';
import { describeDeleteAll } from '@/lib/messages/describeDeleteAll';
import { useQuickCalcStore } from '@/providers/QuickCalcProvider';
import { useWorksite } from '@/providers/WorksiteProvider';

import { useDialogs } from './useDialogs';
import { useStores } from './useStores';
import { useWrite } from './useWrite';

export function useDeleteAllData() {
  const stores = useStores();
  const quickCalcStore = useQuickCalcStore();
  const { setWorksiteOn } = useWorksite();
  const { requestConfirmation, showMessage } = useDialogs();

  const { runWrite, isPending } = useWrite(async () => {
    try {
      await deleteAllData(stores);
    } catch {
      showMessage('Could not delete everything', 'Some data is still on this phone. Try again.');
      return;
    }
    // This precedes the query refresh, on which useQuickCalcSync stores any draft still in memory.
    quickCalcStore.setState({ draft: null });
    setWorksiteOn(false);
    showMessage('All data deleted', 'The built-in styles and code rules are still here.');
  });

  async function requestDeletion() {
    const counts = await countAllData(stores.database).catch(() => null);
    if (!counts) return showMessage('Could not read your data', 'Nothing was deleted. Try again.');

    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message: describeDeleteAll(counts),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) await runWrite();
  }

  return { requestDeletion, isPending };
}
