import { useStore } from 'zustand';

import { useKeypadStore } from '@/providers/KeypadProvider';

export function useIsKeypadOpen(): boolean {
  return useStore(useKeypadStore(), (state) => state.activeName !== null);
}
