import { isBelow } from './decimal';

export const INTENSITY_UNITS = ['watts', 'secPerKm', 'secPer100m'] as const;
export type IntensityUnit = (typeof INTENSITY_UNITS)[number];

const PACE_DISTANCE_METRES = { secPerKm: 1000, secPer100m: 100 };

/** Effort is watts or metres per second, so it rises with exertion in every unit. */
export function toEffort(unit: IntensityUnit, intensity: number): number {
  return unit === 'watts' ? intensity : PACE_DISTANCE_METRES[unit] / intensity;
}

export function toIntensity(unit: IntensityUnit, effort: number): number {
  return unit === 'watts' ? effort : PACE_DISTANCE_METRES[unit] / effort;
}

export function isLt1BelowLt2(
  unit: IntensityUnit,
  lt1Intensity: number,
  lt2Intensity: number,
): boolean {
  return isBelow(toEffort(unit, lt1Intensity), toEffort(unit, lt2Intensity));
}
