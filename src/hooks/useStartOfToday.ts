import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getStartOfDay } from '@/lib/messages/formatRelativeDate';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Updates when the app returns to the foreground on a later day. */
export function useStartOfToday(): number {
  return useSyncExternalStore(subscribeToAppState, () => getStartOfDay(Date.now()));
}
