import type { Zone } from '@millimole/physiology';
import { formatIntensity, formatIntensityValue, roundDecimal } from '../format';
import { HEART_RATE } from '../limits';
import { isPaceUnit, type EntryUnit } from '../units';

/** The zone's range from its easier end to its harder, or null when it rounds to no width. */
export function formatIntensityRange(unit: EntryUnit, zone: Zone): string | null {
  const { lowIntensity: low, highIntensity: high } = zone;
  const [below, above] = isPaceUnit(unit) ? ['slower than', 'faster than'] : ['below', 'above'];
  if (low === null) return high === null ? null : `${below} ${formatIntensity(unit, high)}`;
  if (high === null) return `${above} ${formatIntensity(unit, low)}`;
  const lowText = formatIntensityValue(unit, low);
  if (lowText === formatIntensityValue(unit, high)) return null;
  return `${lowText}–${formatIntensity(unit, high)}`;
}

/** A run of a heart-rate range's text. One above the test's peak is starred, and is no target. */
export interface HeartRateSpan {
  text: string;
  isAbovePeak: boolean;
}

/** Returns no spans when the zone has no heart-rate bound, or its bounds round to one value. */
export function formatHeartRateRange(zone: Zone, peakHeartRate: number): HeartRateSpan[] {
  const { lowHr: low, highHr: high } = zone;

  function createSpan(prefix: string, heartRate: number, suffix = ` ${HEART_RATE.unitLabel}`) {
    const beats = roundDecimal(heartRate);
    const isAbovePeak = beats > peakHeartRate;
    return { text: `${prefix}${beats}${isAbovePeak ? '*' : ''}${suffix}`, isAbovePeak };
  }

  if (low !== null && high !== null) {
    if (roundDecimal(low) === roundDecimal(high)) return [];
    return [createSpan('', low, '–'), createSpan('', high)];
  }
  // A null bound is either the zone's open end or a heart rate that is not known.
  if (high !== null) return [createSpan(zone.lowIntensity === null ? 'below ' : 'up to ', high)];
  if (low !== null) return [createSpan(zone.highIntensity === null ? 'above ' : 'from ', low)];
  return [];
}
