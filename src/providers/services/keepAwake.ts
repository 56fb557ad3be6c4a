import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runDetached } from './runDetached';
import type { KeepAwake } from './types';

export const keepAwake: KeepAwake = {
  activate: (tag) => runDetached(activateKeepAwakeAsync(tag)),
  deactivate: (tag) => runDetached(deactivateKeepAwake(tag)),
};
