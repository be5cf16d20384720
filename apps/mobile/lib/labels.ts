import type { ThresholdMethod, ZoneSystem } from '@millimole/physiology';
import type { StepTest } from '@/db/schemas';
import { joinDetails } from './format';
import type { EntryUnit, Sport } from './units';

export const SPORT_LABELS: Record<Sport, string> = {
  cycling: 'Cycling',
  running: 'Running',
  swimming: 'Swimming',
};

export const ENTRY_UNIT_LABELS: Record<EntryUnit, string> = {
  watts: 'W',
  secPerKm: 'min/km',
  secPer100m: 'min/100 m',
  kmh: 'km/h',
};

export const METHOD_LABELS: Record<ThresholdMethod | 'manual', string> = {
  baselinePlus05: 'Baseline + 0.5',
  loglog: 'Log-log',
  fixed2: 'Fixed 2.0',
  modDmax: 'Modified Dmax',
  dmax: 'Dmax',
  obla4: 'OBLA 4',
  manual: 'Manual',
};

export const ZONE_SYSTEM_LABELS: Record<ZoneSystem, string> = {
  three: '3-zone',
  seven: '7-zone',
  eight: '8-zone',
};

/** "Cycling · 2024-05-12". */
export function describeTest({ sport, date }: StepTest): string {
  return joinDetails([SPORT_LABELS[sport], date]);
}
