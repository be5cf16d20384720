import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FieldScroller } from './FieldScroller';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { FontScaleCap } from './Text';

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when `children` scroll by themselves, as a list does. */
  scrolls?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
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
  // A large title scrolls with the content; a header with a back button is fixed.
  const isHeaderScrolling = scrolls && !header.onBack;
  return (
    <View style={[styles.screen, !hasTabBar && { paddingBottom: insets.bottom }]}>
      {!isHeaderScrolling && <ScreenHeader {...header} />}
      {scrolls ? (
        <FieldScroller scrollViewRef={scrollViewRef}>
          {isHeaderScrolling && <ScreenHeader {...header} />}
          <View style={[styles.content, styles.scrollingContent]}>{children}</View>
        </FieldScroller>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <FontScaleCap>{footer}</FontScaleCap>
          <DoubleTapGuard />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { gap: sizes.gutter, paddingHorizontal: sizes.screenPadding, paddingTop: space.xs },
  scrollingContent: { flexGrow: 1, paddingBottom: space.md },
  fixedContent: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: space.sm,
    paddingBottom: sizes.gutter,
  },
});
