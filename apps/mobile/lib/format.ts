import round from 'lodash/round';
import { HEART_RATE, INTENSITIES, LACTATE, type Quantity } from './limits';
import { toEntryValue, type EntryUnit } from './units';

/** Rounds half up in decimal: 202.49999999999997, computed from decimal readings, gives 203. */
export function roundDecimal(value: number, decimalCount = 0): number {
  return round(round(value, 9), decimalCount);
}

function formatInteger(value: number): string {
  return String(roundDecimal(value));
}

export function formatTenths(value: number): string {
  return roundDecimal(value, 1).toFixed(1);
}

function formatPace(seconds: number): string {
  const wholeSeconds = roundDecimal(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

const FORMATTERS: Record<Quantity['notation'], (value: number) => string> = {
  integer: formatInteger,
  seconds: formatInteger,
  tenths: formatTenths,
  pace: formatPace,
};

/** "214", "2.4" or "4:30". */
export function formatValue(quantity: Quantity, value: number): string {
  return FORMATTERS[quantity.notation](value);
}

/** The text of a field that holds `value`, or is empty for null. */
export function formatOptionalValue(quantity: Quantity, value: number | null): string {
  return value === null ? '' : formatValue(quantity, value);
}

/** "214 W", "2.4 mmol/L" or "4:30 /km". */
export function formatQuantity(quantity: Quantity, value: number): string {
  return `${formatValue(quantity, value)} ${quantity.unitLabel}`;
}

/** "0.3–25.0 mmol/L" or "20–300 kg". */
export function formatRange({ notation, min, max, unitLabel }: Quantity): string {
  const format =
    notation === 'tenths' && Number.isInteger(min) ? formatInteger : FORMATTERS[notation];
  return `${format(min)}–${format(max)} ${unitLabel}`;
}

/** Formats a stored `intensity` in `unit`, without the unit label. */
export function formatIntensityValue(unit: EntryUnit, intensity: number): string {
  return formatValue(INTENSITIES[unit], toEntryValue(unit, intensity));
}

/** Formats a stored `intensity` in `unit`, with the unit label. */
export function formatIntensity(unit: EntryUnit, intensity: number): string {
  return formatQuantity(INTENSITIES[unit], toEntryValue(unit, intensity));
}

export function formatLactate(lactate: number): string {
  return formatQuantity(LACTATE, lactate);
}

export function formatHeartRate(heartRate: number): string {
  return formatQuantity(HEART_RATE, heartRate);
}

export function formatWattsPerKg(watts: number, massKg: number): string {
  return `${formatTenths(watts / massKg)} W/kg`;
}

/** "1 step" or "3 steps". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the present `parts` with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
