import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, maxFontScales, textVariants, type ColorName, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const DISPLAY_VARIANTS = new Set<TextVariant>(['metric', 'title', 'label']);

const MaxFontScaleContext = createContext<number>(maxFontScales.text);

/** Caps all text inside at the display scale, for parts that are docked or have fixed columns. */
export function FontScaleCap({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={maxFontScales.display}>{children}</MaxFontScaleContext>;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.has(variant) ? maxFontScales.display : maxFontScale}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(textVariants);
