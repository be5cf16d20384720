import type { ColorName } from '@/theme';
import type { IconName } from './Icon';

export type Tone = 'info' | 'warning' | 'error';

export const TONES: Record<Tone, { icon: IconName; color: ColorName; fill: ColorName }> = {
  info: { icon: 'information-circle', color: 'muted', fill: 'card' },
  warning: { icon: 'warning', color: 'warning', fill: 'warningFill' },
  error: { icon: 'alert-circle', color: 'error', fill: 'errorFill' },
};
