import { useMemo } from 'react';

import {
  type Confirmation,
  type Dialog,
  type MenuItem,
  useDialogStore,
} from '@/providers/DialogProvider';

interface Dialogs {
  /** Resolves after the dialog has left the screen, so the caller may navigate or open another. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (title: string, message?: string) => void;
  showMenu: (title: string, items: MenuItem[]) => void;
  showToast: (text: string) => void;
}

export function useDialogs(): Dialogs {
  const store = useDialogStore();

  return useMemo(() => {
    // A double tap requests the same dialog twice; the second request is dropped.
    function enqueueDialog(dialog: Dialog): boolean {
      const { dialogs } = store.getState();
      if (dialogs.some(({ title }) => title === dialog.title)) return false;
      store.setState({ dialogs: [...dialogs, dialog] });
      return true;
    }

    return {
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => {
          if (!enqueueDialog({ kind: 'confirmation', ...confirmation, resolve })) resolve(false);
        }),
      showMessage: (title, message) => void enqueueDialog({ kind: 'message', title, message }),
      showMenu: (title, items) => void enqueueDialog({ kind: 'menu', title, items }),
      showToast: (text) => store.setState({ toast: { text } }),
    };
  }, [store]);
}
