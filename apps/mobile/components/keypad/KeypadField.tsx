import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { FieldName } from '@/lib/keypad/fields';
import type { KeypadEvent, TextSelection } from '@/lib/keypad/keypadState';
import { colors, radii, space, textVariants } from '@/theme';

const FIELD_LABELS: Record<FieldName, string> = {
  intensity: 'Intensity',
  heartRate: 'Heart rate',
  lactate: 'Lactate',
};

/** Longer text, such as "10:30", is set smaller to fit the tile. */
const MAX_LARGE_TEXT_LENGTH = 4;

interface KeypadFieldProps {
  name: FieldName;
  text: string;
  caption: string;
  error: string | undefined;
  isEditable: boolean;
  /** Undefined unless the field is the active one. */
  selection: TextSelection | undefined;
  sendEvent: (event: KeypadEvent) => void;
  /** When set, Enter calls it and Tab leaves the fields. Otherwise both act as "Next". */
  onSubmit: (() => void) | undefined;
}

/** A metric tile whose whole area is a text input that never opens the system keyboard. */
export function KeypadField(props: KeypadFieldProps) {
  const { name, text, caption, error, isEditable, selection, sendEvent, onSubmit } = props;
  const isActive = selection !== undefined;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  /** Platforms that do not report Tab move the focus themselves. */
  function handleTab(event: TextInputKeyPressEvent) {
    const { nativeEvent } = event;
    const isShiftPressed = 'shiftKey' in nativeEvent && nativeEvent.shiftKey;
    if (nativeEvent.key !== 'Tab' || isShiftPressed || !isActive || onSubmit) return;
    event.preventDefault();
    sendEvent({ type: 'next' });
  }

  return (
    <View style={[styles.tile, isActive && styles.active, error !== undefined && styles.invalid]}>
      <TextInput
        ref={inputRef}
        aria-label={FIELD_LABELS[name]}
        accessibilityHint={error ?? caption}
        value={text}
        readOnly={!isEditable}
        selection={selection}
        onSelectionChange={({ nativeEvent }) => {
          const isCollapsed = nativeEvent.selection.start === nativeEvent.selection.end;
          if (isCollapsed && selection && selection.end > selection.start)
            sendEvent({ type: 'selectionCollapsed' });
        }}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        blurOnSubmit={false}
        contextMenuHidden
        selectionColor={colors.selection}
        cursorColor={colors.accent}
        style={[
          styles.input,
          text.length > MAX_LARGE_TEXT_LENGTH && styles.longText,
          !isEditable && styles.readOnlyText,
        ]}
        onFocus={() => {
          if (isEditable && !isActive) sendEvent({ type: 'focus', field: name });
        }}
        onPress={() => {
          if (isActive) sendEvent({ type: 'focus', field: name });
        }}
        onChangeText={(newText) => sendEvent({ type: 'text', field: name, text: newText })}
        onKeyPress={handleTab}
        onSubmitEditing={onSubmit ?? (() => sendEvent({ type: 'next' }))}
      />
      <View aria-hidden style={styles.captions}>
        <Text
          variant="label"
          color={error ? 'error' : 'muted'}
          allowFontScaling={false}
          style={styles.label}
        >
          {FIELD_LABELS[name]}
        </Text>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorFill },
  input: {
    height: 78,
    padding: 0,
    paddingLeft: space.sm,
    paddingBottom: 2,
    color: colors.text,
    fontFamily: textVariants.metric.fontFamily,
    fontSize: textVariants.title.fontSize,
    fontVariant: textVariants.metric.fontVariant,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longText: { fontSize: textVariants.key.fontSize },
  readOnlyText: { color: colors.muted },
  captions: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm - 2,
    left: space.sm,
    right: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  label: { letterSpacing: 0.2 },
});
