import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { Button, type Action } from './Button';

/** A screen's two docked actions, with the primary one wider and under the thumb. */
export function ActionPair({ secondary, primary }: { secondary: Action; primary: Action }) {
  return (
    <View style={styles.row}>
      <Button variant="secondary" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, minHeight: sizes.control + space.xs },
  secondary: { flexShrink: 1, minWidth: '31.8%', maxWidth: '50%' },
  primary: { flex: 1 },
});
