import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { useWorksite } from '@/providers/WorksiteProvider';

import { useIsAppActive } from './useIsAppActive';
import { useKeepAwake } from './useKeepAwake';

/** Holds the screen on at full brightness while Worksite Mode is on and the app is in front. */
export function useWorksiteDisplay(): void {
  const { brightness } = useServices();
  const { isWorksiteOn } = useWorksite();
  const isBright = useIsAppActive() && isWorksiteOn;

  useKeepAwake('worksite', isWorksiteOn);

  useEffect(() => {
    if (!isBright) return;
    brightness.maximize();
    return () => brightness.restore();
  }, [isBright, brightness]);
}
