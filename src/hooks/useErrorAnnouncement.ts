import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads an error to screen readers when it appears. On a phone, the alert role does not. */
export function useErrorAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
