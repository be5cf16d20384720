import type { Step, StepTest } from '@/db/schemas';
import {
  formatHeartRate,
  formatIntensity,
  formatIntensityValue,
  formatLactate,
  formatOptionalValue,
  formatValue,
  joinDetails,
} from '../format';
import type { FieldTexts } from '../keypad/fields';
import { HEART_RATE, LACTATE } from '../limits';
import { getEntryUnit } from '../units';

export function formatStepTexts(test: StepTest, step: Step): FieldTexts {
  return {
    intensity: formatIntensityValue(getEntryUnit(test), step.intensity),
    heartRate: formatOptionalValue(HEART_RATE, step.heartRate),
    lactate: formatValue(LACTATE, step.lactate),
  };
}

/** "Step 5 · 270 W · 165 bpm · 3.6 mmol/L". */
export function describeStep(test: StepTest, step: Step): string {
  return joinDetails([
    `Step ${step.index + 1}`,
    formatIntensity(getEntryUnit(test), step.intensity),
    step.heartRate !== null && formatHeartRate(step.heartRate),
    formatLactate(step.lactate),
    step.excluded && 'left out',
  ]);
}
