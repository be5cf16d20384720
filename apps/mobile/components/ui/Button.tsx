import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities, radii, sizes, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
}

const PALETTES: Record<ButtonVariant, { fill: string; pressedFill: string; content: ColorName }> = {
  primary: { fill: colors.accent, pressedFill: colors.accentPressed, content: 'inverse' },
  secondary: { fill: colors.control, pressedFill: colors.controlPressed, content: 'text' },
  outline: { fill: 'transparent', pressedFill: colors.control, content: 'text' },
  danger: { fill: colors.danger, pressedFill: colors.dangerPressed, content: 'text' },
};

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const palette = PALETTES[variant];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.pressedFill : palette.fill },
        variant === 'outline' && styles.outline,
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={palette.content} />}
      <Text variant="strong" color={palette.content} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  outline: { borderWidth: 1, borderColor: colors.outline },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
});
