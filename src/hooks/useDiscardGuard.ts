import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialogs } from './useDialogs';

/** Asks before an edited form closes. Call the returned function after a save, before navigating. */
export function useDiscardGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isReleased = useRef(false);

  usePreventRemove(isEdited, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
