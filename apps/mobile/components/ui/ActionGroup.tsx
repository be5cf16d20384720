import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { Button, type Action } from './Button';

/** Outlined buttons that share a row, and wrap when it is too narrow. */
export function ActionGroup({ actions }: { actions: readonly Action[] }) {
  return (
    <View style={styles.group}>
      {actions.map((action) => (
        <Button key={action.label} variant="outline" style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.minTarget },
});
