import type { SeriesKey } from '@/lib/progress/series';

/** Each series has its own marker shape, so that colour is not the only difference. */
export const SERIES_SHAPES = {
  LT1: 'circle',
  LT2: 'diamond',
  heartRate: 'square',
} as const satisfies Record<SeriesKey, string>;
