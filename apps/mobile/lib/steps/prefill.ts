import findLast from 'lodash/findLast';
import type { StepTest } from '@/db/schemas';
import { formatOptionalValue, roundDecimal } from '../format';
import type { FieldTexts } from '../keypad/fields';
import { INTENSITIES, isInRange } from '../limits';
import { getEntryUnit, isPaceUnit, toEntryValue } from '../units';

/** The next step's intensity in the entry unit, or null when the test gives no basis for one. */
function predictEntryValue(test: StepTest): number | null {
  const entryUnit = getEntryUnit(test);
  const values = test.steps.map((step) => toEntryValue(entryUnit, step.intensity));
  const lastValue = values.at(-1);
  if (lastValue === undefined) {
    return test.startIntensity === null ? null : toEntryValue(entryUnit, test.startIntensity);
  }
  const direction = isPaceUnit(entryUnit) ? -1 : 1;
  const rises = values.map((value, index) => (value - (values[index - 1] ?? value)) * direction);
  const increment = test.increment ?? findLast(rises, (rise) => rise > 0);
  if (increment === undefined) return null;
  const nextValue = roundDecimal(lastValue + increment * direction, 1);
  return isInRange(INTENSITIES[entryUnit], nextValue) ? nextValue : null;
}

export function prefillNewStep(test: StepTest): FieldTexts {
  const intensity = formatOptionalValue(INTENSITIES[getEntryUnit(test)], predictEntryValue(test));
  return { intensity, heartRate: '', lactate: '' };
}
