import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSizeClass } from '@/components/ui/useSizeClass';
import type { KeypadEvent } from '@/lib/keypad/keypadState';
import { colors, radii, sizes, space } from '@/theme';

const BACKSPACE = 'Backspace';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE],
];

const ROW_HEIGHTS = { compact: sizes.minTarget, regular: 58 };

export function Keypad({ send }: { send: (event: KeypadEvent) => void }) {
  const rowHeight = ROW_HEIGHTS[useSizeClass()];
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={[styles.row, { height: rowHeight }]}>
          {keys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={key === '.' ? 'Decimal point' : key}
              onPress={() =>
                send(key === BACKSPACE ? { type: 'backspace' } : { type: 'key', character: key })
              }
              style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
            >
              {key === BACKSPACE ? (
                <Icon name="backspace-outline" size={28} />
              ) : (
                <Text variant="key">{key}</Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  pressedKey: { backgroundColor: colors.outline },
});
