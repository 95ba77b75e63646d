import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 1000;

/** Reads `message` to screen reader users once it stops changing, while the screen is focused. */
export function useAnnouncement(message: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (message === undefined) return;
      const timer = setTimeout(
        () => AccessibilityInfo.announceForAccessibility(message),
        ANNOUNCEMENT_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [message]),
  );
}
