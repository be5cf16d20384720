import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Every screen docks its actions at the same position. The footer ignores touches just after its
 * screen appears, so the second tap of a double tap cannot press the next screen's action.
 */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setAcceptsTouches(false);
      };
    }, []),
  );
  return (
    <View style={styles.footer}>
      {children}
      {!acceptsTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: space.sm,
    paddingBottom: sizes.gutter,
  },
});
