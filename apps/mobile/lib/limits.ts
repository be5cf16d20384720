import { MAX_HEART_RATE, MIN_LACTATE } from '@millimole/physiology';
import { toEntryValue, type EntryUnit } from './units';

/** A numeric input. Forms, messages and the stored schemas all read their rules from it. */
export interface Quantity {
  name: string;
  unitLabel: string;
  notation: 'integer' | 'tenths' | 'pace' | 'seconds';
  /** Inclusive. */
  min: number;
  /** Inclusive. */
  max: number;
  /** A typical value, shown in messages and placeholders. */
  example: number;
}

export const LACTATE: Quantity = {
  name: 'Lactate',
  unitLabel: 'mmol/L',
  notation: 'tenths',
  min: MIN_LACTATE,
  max: 25,
  example: 2.4,
};

export const HEART_RATE: Quantity = {
  name: 'Heart rate',
  unitLabel: 'bpm',
  notation: 'integer',
  min: 40,
  max: MAX_HEART_RATE,
  example: 150,
};

export const BODY_MASS: Quantity = {
  name: 'Body mass',
  unitLabel: 'kg',
  notation: 'tenths',
  min: 20,
  max: 300,
  example: 72.5,
};

export const STEP_MINUTES: Quantity = {
  name: 'Step duration',
  unitLabel: 'min',
  notation: 'tenths',
  min: 1,
  max: 10,
  example: 4,
};

const RUNNING_PACE: Quantity = {
  name: 'Pace',
  unitLabel: '/km',
  notation: 'pace',
  min: 120,
  max: 720,
  example: 330,
};

export const INTENSITIES: Record<EntryUnit, Quantity> = {
  watts: { name: 'Power', unitLabel: 'W', notation: 'integer', min: 20, max: 2000, example: 120 },
  secPerKm: RUNNING_PACE,
  secPer100m: {
    name: 'Pace',
    unitLabel: '/100 m',
    notation: 'pace',
    min: 50,
    max: 210,
    example: 110,
  },
  kmh: {
    name: 'Speed',
    unitLabel: 'km/h',
    notation: 'tenths',
    min: toEntryValue('kmh', RUNNING_PACE.max),
    max: toEntryValue('kmh', RUNNING_PACE.min),
    example: 9.5,
  },
};

/** An increment is above zero, and no larger than the whole range of its intensity. */
function defineIncrement(intensity: Quantity, example: number): Quantity {
  const isPace = intensity.notation === 'pace';
  return {
    name: 'Increment',
    unitLabel: isPace ? 's' : intensity.unitLabel,
    notation: isPace ? 'seconds' : intensity.notation,
    min: intensity.notation === 'tenths' ? 0.1 : 1,
    max: intensity.max - intensity.min,
    example,
  };
}

export const INCREMENTS: Record<EntryUnit, Quantity> = {
  watts: defineIncrement(INTENSITIES.watts, 30),
  secPerKm: defineIncrement(INTENSITIES.secPerKm, 15),
  secPer100m: defineIncrement(INTENSITIES.secPer100m, 5),
  kmh: defineIncrement(INTENSITIES.kmh, 1),
};

export const MAX_STEP_COUNT = 30;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;

export function isInRange({ min, max }: Quantity, value: number): boolean {
  return value >= min && value <= max;
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
