import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { runDetached } from './runDetached';
import type { SystemBarsProps } from './types';

/** Both bars are transparent: `backgroundColor` is the root view's, which shows through them. */
export function SystemBars({ contentStyle, backgroundColor }: SystemBarsProps) {
  useEffect(() => runDetached(setBackgroundColorAsync(backgroundColor)), [backgroundColor]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
