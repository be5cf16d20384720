import { toEffort, toIntensity } from '@millimole/physiology';
import range from 'lodash/range';
import { formatValue, roundDecimal } from '../format';
import { INTENSITIES } from '../limits';
import { fromEntryValue, getTestUnit, isPaceUnit, toEntryValue, type EntryUnit } from '../units';

interface Tick {
  value: number;
  label: string;
}

/** `max` is always above `min`. `ticks` ascend. */
export interface Axis {
  min: number;
  max: number;
  ticks: Tick[];
}

const PACE_TICK_STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 120];
const TICK_STEPS: Record<EntryUnit, number[]> = {
  watts: [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000],
  kmh: [0.1, 0.2, 0.5, 1, 2, 5, 10],
  secPerKm: PACE_TICK_STEPS,
  secPer100m: PACE_TICK_STEPS,
};
const MIN_TICK_COUNT = 2;
const LACTATE_TICK_STEPS = [1, 2, 4, 5, 10, 20, 50];
const HEART_RATE_TICK_STEPS = [2, 5, 10, 15, 20, 25, 30, 40, 50, 100, 250];

/** The fraction of the data's span that an intensity axis adds at each end. */
const EFFORT_PADDING = 0.07;
/** The least span of an intensity axis, as a fraction of its highest effort. */
const MIN_EFFORT_SPAN = 0.1;

/** Returns the smallest of `steps` that fits, or else the largest. */
function chooseStep(steps: readonly number[], fits: (step: number) => boolean): number {
  return steps.find(fits) ?? Math.max(...steps);
}

function listMultiples(step: number, min: number, max: number): number[] {
  return range(Math.ceil(min / step), Math.floor(max / step) + 1, 1).map((index) => index * step);
}

function buildEvenAxis(min: number, step: number, intervalCount: number): Axis {
  const values = range(intervalCount + 1).map((index) => min + index * step);
  return {
    min,
    max: min + intervalCount * step,
    ticks: values.map((value) => ({ value, label: String(value) })),
  };
}

/** An axis from zero to a round value at or above `maxLactate`, which must be positive. */
export function buildLactateAxis(maxLactate: number, maxIntervalCount: number): Axis {
  const countIntervals = (step: number) => Math.ceil(roundDecimal(maxLactate / step, 2));
  const step = chooseStep(LACTATE_TICK_STEPS, (step) => countIntervals(step) <= maxIntervalCount);
  return buildEvenAxis(0, step, countIntervals(step));
}

/** An axis of exactly `intervalCount` intervals, so that it can share another axis's grid. */
export function buildHeartRateAxis(heartRates: readonly number[], intervalCount: number): Axis {
  const getMin = (step: number) => {
    const multiple = step % 10 === 0 ? 10 : step;
    return Math.floor(Math.min(...heartRates) / multiple) * multiple;
  };
  const step = chooseStep(
    HEART_RATE_TICK_STEPS,
    (step) => getMin(step) + step * intervalCount >= Math.max(...heartRates),
  );
  return buildEvenAxis(getMin(step), step, intervalCount);
}

/** An axis that is linear in effort, with ticks at round values of `entryUnit`. */
export function buildIntensityAxis(
  entryUnit: EntryUnit,
  efforts: readonly number[],
  maxTickCount: number,
): Axis {
  const { unit } = getTestUnit(entryUnit);
  const lowest = Math.min(...efforts);
  const highest = Math.max(...efforts);
  const span = Math.max(highest - lowest, highest * MIN_EFFORT_SPAN);
  const padding = (span * (1 + 2 * EFFORT_PADDING) - (highest - lowest)) / 2;
  const min = lowest - padding;
  const max = highest + padding;

  const quantity = INTENSITIES[entryUnit];
  const ends = [min, max].map((effort) => toEntryValue(entryUnit, toIntensity(unit, effort)));
  const listValues = (step: number) =>
    listMultiples(step, Math.max(0, Math.min(...ends)), Math.max(...ends));
  const usableSteps = TICK_STEPS[entryUnit].filter(
    (step) => listValues(step).length >= MIN_TICK_COUNT,
  );
  const values = listValues(
    chooseStep(usableSteps, (step) => listValues(step).length <= maxTickCount),
  );

  // Equal pace intervals crowd at the slow end, so ticks are thinned from the hardest down.
  const ticks: Tick[] = [];
  for (const value of isPaceUnit(entryUnit) ? values : values.reverse()) {
    const effort = toEffort(unit, fromEntryValue(entryUnit, value));
    const harderEffort = ticks[0]?.value ?? Infinity;
    if (harderEffort - effort >= (max - min) / (maxTickCount + 1)) {
      ticks.unshift({ value: effort, label: formatValue(quantity, value) });
    }
  }
  return { min, max, ticks };
}
