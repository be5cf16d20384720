import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, maxFontScales, radii, sizes, space, textVariants } from '@/theme';
import { FieldMessage } from './FieldMessage';
import { useFieldScrolling } from './FieldScroller';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function FieldGroup({ label, hint, error, style, children }: FieldGroupProps) {
  const message = error ?? hint;
  return (
    <View style={[styles.group, style]}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {message !== undefined && <FieldMessage tone={error ? 'error' : 'info'} text={message} />}
    </View>
  );
}

type FieldProps = Omit<FieldGroupProps, 'children'> &
  Omit<TextInputProps, 'style'> & { unitLabel?: string; ref?: Ref<TextInput> };

export function Field({ label, hint, error, style, unitLabel, onBlur, ...props }: FieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldScrolling(isFocused);
  return (
    <FieldGroup label={label} hint={hint} error={error} style={style}>
      <View
        ref={fieldRef}
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unitLabel}
          autoComplete="off"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxFontScales.text}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.selection}
          cursorColor={colors.accent}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unitLabel !== undefined && (
          <Text variant="small" color="muted" style={styles.unit}>
            {unitLabel}
          </Text>
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlPressed,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: sizes.gutter,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.section.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: sizes.control * 2,
    paddingVertical: sizes.gutter,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: sizes.gutter },
});
