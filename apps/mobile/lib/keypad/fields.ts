import type { StepDraft } from '@/db/schemas';
import type { ParseResult } from '../form';
import { HEART_RATE, INTENSITIES, LACTATE, type Quantity } from '../limits';
import { parseOptionalQuantity, parseQuantity } from '../parse';
import { fromEntryValue, type EntryUnit } from '../units';

export type FieldName = StepDraft['activeField'];
export type FieldTexts = StepDraft['texts'];

export const FIELD_NAMES: readonly FieldName[] = ['intensity', 'heartRate', 'lactate'];

export function getFieldQuantity(entryUnit: EntryUnit, name: FieldName): Quantity {
  return { intensity: INTENSITIES[entryUnit], heartRate: HEART_RATE, lactate: LACTATE }[name];
}

/** Gives the intensity in the stored unit. */
function parseIntensity(entryUnit: EntryUnit, text: string): ParseResult<number> {
  const parsed = parseQuantity(INTENSITIES[entryUnit], text);
  return 'value' in parsed ? { value: fromEntryValue(entryUnit, parsed.value) } : parsed;
}

export function parseFields(entryUnit: EntryUnit, texts: FieldTexts) {
  return {
    intensity: parseIntensity(entryUnit, texts.intensity),
    heartRate: parseOptionalQuantity(HEART_RATE, texts.heartRate),
    lactate: parseQuantity(LACTATE, texts.lactate),
  };
}
