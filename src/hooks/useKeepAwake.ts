import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';

import { useIsAppActive } from './useIsAppActive';

/** Keeps the screen on while enabled and the app is in the foreground. Each caller has its own tag. */
export function useKeepAwake(tag: 'worksite' | 'marking', isEnabled: boolean): void {
  const { keepAwake } = useServices();
  const isActive = useIsAppActive() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [isActive, keepAwake, tag]);
}
