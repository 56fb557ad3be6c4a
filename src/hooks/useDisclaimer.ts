import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { describeSaveError } from '@/lib/messages/describeStorageError';
import { STORAGE_KEYS } from '@/lib/storage/keys';
import { useAppData } from '@/providers/AppDataProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';

export function useDisclaimer() {
  const { keyValueStore } = useServices();
  const { isDisclaimerAccepted } = useAppData();
  const queryClient = useQueryClient();
  const { showToast } = useDialogs();
  const [isAcceptedInMemory, setAcceptedInMemory] = useState(false);

  async function acceptDisclaimer() {
    try {
      await keyValueStore.setItem(STORAGE_KEYS.disclaimerAcceptedAt, new Date().toISOString());
      await queryClient.invalidateQueries();
    } catch (error) {
      // A full disk must not lock the user out. The sheet returns at the next launch.
      setAcceptedInMemory(true);
      showToast(describeSaveError(error));
    }
  }

  return { isAccepted: isDisclaimerAccepted || isAcceptedInMemory, acceptDisclaimer };
}
