import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` while its screen has focus. Phones do not announce `role="alert"`. */
export function useAnnouncement(message: string | null): void {
  useFocusEffect(
    useCallback(() => {
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]),
  );
}
