import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0a0a0a',
  card: '#18181b',
  control: '#27272a',
  controlPressed: '#3f3f46',
  hairline: '#27272a',
  outline: '#52525b',
  text: '#fafafa',
  muted: '#a1a1aa',
  placeholder: '#85858f',
  /** Text on the accent, on a zone colour or on the active segment. */
  inverse: '#0a0a0a',
  accent: '#ef6f4f',
  accentPressed: '#f48f75',
  /** Translucent, because Android paints it unchanged behind selected text. */
  selection: '#ef6f4f99',
  heartRate: '#7dd3fc',
  LT1: '#4ade80',
  LT2: '#c4b5fd',
  warning: '#fbbf24',
  warningFill: '#291f0b',
  error: '#f87171',
  errorFill: '#2b1313',
  danger: '#b91c1c',
  dangerPressed: '#7f1d1d',
} as const;

export type ColorName = keyof typeof colors;

export const zoneColors = {
  slate: '#94a3b8',
  sky: '#38bdf8',
  green: '#4ade80',
  lime: '#bef264',
  yellow: '#facc15',
  orange: '#fb923c',
  red: '#f87171',
  fuchsia: '#e879f9',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radii = { control: 10, card: 16, pill: 999 } as const;

export const sizes = {
  screenPadding: 20,
  /** Between cards, and between the parts of a row. */
  gutter: 12,
  control: 48,
  minTarget: 44,
  maxContentWidth: 600,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  metric: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  key: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  figure: {
    fontFamily: fonts.semibold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  cell: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Caps on the system's font scale: display text is large already, and sits in fixed columns. */
export const maxFontScales = { display: 1.2, text: 2 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
