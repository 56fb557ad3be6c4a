import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ResultDescription } from '@/lib/messages/types';
import { useServices } from '@/providers/ServicesProvider';

const ANNOUNCEMENT_DELAY_MS = 600;

function getAnnouncement({ status, reason, count, figures: [gap] }: ResultDescription): string {
  return `${status}. ${count.value} ${count.label}. ${gap.label} ${gap.value}. ${reason}.`;
}

/** Vibrates when the status changes, and reads a changed result to screen readers after a pause. */
export function useResultFeedback(description: ResultDescription | null): void {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const status = description?.status;
  const announcement = description && getAnnouncement(description);
  const previous = useRef({ status, announcement });

  const reportChange = useEffectEvent(() => {
    const { status: previousStatus, announcement: previousAnnouncement } = previous.current;
    previous.current = { status: status ?? previousStatus, announcement };
    if (!isFocused || !status || !announcement || announcement === previousAnnouncement) return;

    if (status !== previousStatus) haptics.playStatus(status);
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  });
  useEffect(() => reportChange(), [announcement]);
}
