import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks words when they appear or change. On a phone, `role="alert"` alone is silent. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
