import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { FontScaleCap, Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Gives a stacked screen its back button and compact title. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, headerAction }: ScreenHeaderProps) {
  return (
    <FontScaleCap>
      <View style={styles.header}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
        )}
        <View style={[styles.titles, onBack && styles.compactTitles]}>
          <Text role="heading" variant={onBack ? 'section' : 'title'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerAction}
      </View>
    </FontScaleCap>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: sizes.gutter,
    paddingBottom: space.sm,
  },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  titles: { flex: 1 },
  compactTitles: { justifyContent: 'center', minHeight: sizes.control },
});
