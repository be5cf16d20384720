import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its parent just after the screen appears, so that the second tap of a double
 * tap cannot press a control of the screen that the first tap opened. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
