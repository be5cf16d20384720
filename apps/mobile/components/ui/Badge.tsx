import { StyleSheet, View } from 'react-native';
import { colors, radii, space, type ColorName } from '@/theme';
import { Text } from './Text';

export function Badge({ label, color = 'muted' }: { label: string; color?: ColorName }) {
  return (
    <View style={styles.badge}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
