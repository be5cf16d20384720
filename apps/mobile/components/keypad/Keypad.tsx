import { useRef } from 'react';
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

const ROW_SIZES = {
  compact: { rowHeight: sizes.minTarget, rowGap: space.xs },
  regular: { rowHeight: 58, rowGap: space.sm },
};

interface KeypadProps {
  sendEvent: (event: KeypadEvent) => void;
}

/**
 * React Native has one touch responder, so `onPress` misses a key touched while another is still
 * held, which turns 2.4 into 24. Touch events reach every key. `onPress` serves the other inputs:
 * screen readers, keyboards and pointers.
 */
function Key({ name, sendEvent }: KeypadProps & { name: string }) {
  const isTouchedRef = useRef(false);
  const event: KeypadEvent =
    name === BACKSPACE ? { type: 'backspace' } : { type: 'key', character: name };
  return (
    <Pressable
      role="button"
      aria-label={name === '.' ? 'Decimal point' : name}
      onTouchStart={() => {
        isTouchedRef.current = true;
      }}
      onTouchEnd={() => sendEvent(event)}
      onPress={() => {
        if (!isTouchedRef.current) sendEvent(event);
        isTouchedRef.current = false;
      }}
      style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
    >
      {name === BACKSPACE ? (
        <Icon name="backspace-outline" size={28} />
      ) : (
        <Text variant="key">{name}</Text>
      )}
    </Pressable>
  );
}

export function Keypad({ sendEvent }: KeypadProps) {
  const { rowHeight, rowGap } = ROW_SIZES[useSizeClass()];
  return (
    <View style={{ rowGap }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={[styles.row, { height: rowHeight }]}>
          {keys.map((key) => (
            <Key key={key} name={key} sendEvent={sendEvent} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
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
