import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

import { runDetached } from './runDetached';

/** Call at module scope of the entry: the first rendered view hides the splash screen otherwise. */
export function preventSplashScreenAutoHide(): void {
  runDetached(preventAutoHideAsync());
}

export function hideSplashScreen(): void {
  runDetached(hideAsync());
}
