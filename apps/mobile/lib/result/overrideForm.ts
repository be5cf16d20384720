import { interpolateReading, toEffort } from '@millimole/physiology';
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

/** Such a value is probably half typed, like 26 for 265, so it is not previewed. */
function isFarBelowTest({ unit, steps }: StepTest, intensity: number): boolean {
  return steps.every((step) => toEffort(unit, intensity) < toEffort(unit, step.intensity) / 2);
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
  const previewIntensity = intensity === null || isFarBelowTest(test, intensity) ? null : intensity;
  const isOutsideTest = previewIntensity !== null && reading === null;
  return { config, readOnlyTexts, previewIntensity, isOutsideTest, result };
}
