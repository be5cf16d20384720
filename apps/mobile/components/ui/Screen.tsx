import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when `children` scroll by themselves, as a list does. */
  scrolls?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  /** Docked at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. The root layout handles the top inset and the system keyboard. */
export function Screen({
  scrolls = true,
  scrollViewRef,
  footer,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // A large title scrolls away to leave room; a header with a back button stays.
  const isHeaderScrolling = scrolls && !header.onBack;
  return (
    <View style={[styles.screen, !hasTabBar && { paddingBottom: insets.bottom }]}>
      {!isHeaderScrolling && <ScreenHeader {...header} />}
      {scrolls ? (
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          {isHeaderScrolling && <ScreenHeader {...header} />}
          <View style={[styles.content, styles.scrollingContent]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          {footer}
          <DoubleTapGuard />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { gap: sizes.gutter, paddingHorizontal: sizes.screenPadding, paddingTop: space.xs },
  scrollContainer: { flexGrow: 1 },
  scrollingContent: { flexGrow: 1, paddingBottom: space.md },
  fixedContent: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: space.sm,
    paddingBottom: sizes.gutter,
  },
});
