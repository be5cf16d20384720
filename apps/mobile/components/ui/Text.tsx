import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, maxFontScales, textVariants, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DISPLAY_VARIANTS = new Set<TextVariant>(['metric', 'title', 'key', 'cell', 'label']);

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[DISPLAY_VARIANTS.has(variant) ? 'display' : 'text']}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(textVariants);
