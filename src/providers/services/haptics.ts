import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { runDetached } from './runDetached';
import type { Haptics } from './types';

const STATUS_FEEDBACK = {
  pass: NotificationFeedbackType.Success,
  fail: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playKeyPress: () => runDetached(selectionAsync()),
  playStep: () => runDetached(impactAsync(ImpactFeedbackStyle.Medium)),
  playStatus: (status) => runDetached(notificationAsync(STATUS_FEEDBACK[status])),
};
