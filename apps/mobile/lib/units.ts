import type { IntensityUnit } from '@millimole/physiology';

export const SPORTS = ['cycling', 'running', 'swimming'] as const;
export type Sport = (typeof SPORTS)[number];

/** The unit in which intensities are typed. km/h is stored as seconds per km. */
export type EntryUnit = IntensityUnit | 'kmh';

/** The first unit of each sport is its default. */
export const ENTRY_UNITS_BY_SPORT: Record<Sport, readonly [EntryUnit, ...EntryUnit[]]> = {
  cycling: ['watts'],
  running: ['secPerKm', 'kmh'],
  swimming: ['secPer100m'],
};

export interface TestUnit {
  unit: IntensityUnit;
  enteredInKmh: boolean;
}

const SECONDS_PER_HOUR = 3600;

export function getEntryUnit({ unit, enteredInKmh }: TestUnit): EntryUnit {
  return enteredInKmh ? 'kmh' : unit;
}

export function getTestUnit(entryUnit: EntryUnit): TestUnit {
  return entryUnit === 'kmh'
    ? { unit: 'secPerKm', enteredInKmh: true }
    : { unit: entryUnit, enteredInKmh: false };
}

export function isPaceUnit(unit: EntryUnit): boolean {
  return unit === 'secPerKm' || unit === 'secPer100m';
}

export function toEntryValue(entryUnit: EntryUnit, intensity: number): number {
  return entryUnit === 'kmh' ? SECONDS_PER_HOUR / intensity : intensity;
}

export function fromEntryValue(entryUnit: EntryUnit, entryValue: number): number {
  return entryUnit === 'kmh' ? SECONDS_PER_HOUR / entryValue : entryValue;
}
