import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import { runDetached } from './runDetached';
import type { Brightness } from './types';

export function createBrightness(): Brightness {
  let savedLevel: number | null = null;
  let lastOperation = Promise.resolve();

  // Serialized, so that a restore cannot overtake a maximize that is still reading the level.
  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation = lastOperation.then(operation, operation);
    runDetached(lastOperation);
  }

  async function maximizeLevel() {
    savedLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restoreLevel() {
    if (savedLevel === null) return;
    // Android overrides only the app's window. iOS changes the system level and cannot revert it.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(savedLevel);
    savedLevel = null;
  }

  return {
    maximize: () => enqueueOperation(maximizeLevel),
    restore: () => enqueueOperation(restoreLevel),
  };
}
