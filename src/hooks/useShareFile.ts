import { describeShareFailure, type ShareFailure } from '@/lib/messages/describeShareFailure';
import type { SharedFileKind } from '@/providers/services/types';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';

/** Opens the share sheet for a saved file, or says why it cannot. The function never rejects. */
export function useShareFile() {
  const { files, sharing } = useServices();
  const { showMessage } = useDialogs();

  return async function shareFile(path: string, kind: SharedFileKind): Promise<void> {
    function reportFailure(failure: ShareFailure) {
      const { title, message } = describeShareFailure(failure, kind, path);
      showMessage(title, message);
    }

    try {
      if (await sharing.isAvailable()) await sharing.shareFile(files.getUri(path), kind);
      else reportFailure('unavailable');
    } catch {
      reportFailure('failed');
    }
  };
}
