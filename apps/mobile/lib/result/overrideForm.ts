import { interpolateReading } from '@millimole/physiology';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import { combineFields, getValueOrNull } from '../form';
import { formatIntensityValue, formatOptionalValue } from '../format';
import { parseFields, type FieldTexts } from '../keypad/fields';
import type { KeypadConfig } from '../keypad/keypadState';
import { HEART_RATE, LACTATE } from '../limits';
import { isFound } from '../thresholds';
import { getEntryUnit } from '../units';

export function getOverrideTexts(test: StepTest, result: ThresholdResult | undefined): FieldTexts {
  return {
    intensity: isFound(result) ? formatIntensityValue(getEntryUnit(test), result.intensity) : '',
    heartRate: formatOptionalValue(HEART_RATE, result?.manualHeartRate ?? null),
    lactate: '',
  };
}

/** Reads an override's `texts`. Heart rate is typed only where the steps cannot give one. */
export function readOverrideForm(test: StepTest, texts: FieldTexts) {
  const entryUnit = getEntryUnit(test);
  const fields = parseFields(entryUnit, texts);
  const intensity = getValueOrNull(fields.intensity);
  const reading = intensity === null ? null : interpolateReading(test, intensity);
  const interpolatedHeartRate = reading?.heartRate ?? null;
  const isHeartRateEditable = interpolatedHeartRate === null;

  const config: KeypadConfig = {
    entryUnit,
    editableFields: isHeartRateEditable ? ['intensity', 'heartRate'] : ['intensity'],
  };
  const readOnlyTexts: Partial<FieldTexts> = {
    heartRate: isHeartRateEditable
      ? undefined
      : formatOptionalValue(HEART_RATE, interpolatedHeartRate),
    lactate: formatOptionalValue(LACTATE, reading?.lactate ?? null) || '–',
  };
  const result = combineFields<{ intensity: number; heartRate: number | null }>({
    intensity: fields.intensity,
    heartRate: isHeartRateEditable ? fields.heartRate : { value: null },
  });
  const isOutsideTest = intensity !== null && reading === null;
  return { config, readOnlyTexts, intensity, isOutsideTest, result };
}
