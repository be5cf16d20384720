import { isAtLeast, isEqual } from './decimal';
import { toEffort } from './effort';
import { OBLA_LEVEL } from './limits';
import type { CurvePoint, TestReadings, TestSteps } from './types';

/** One included step. `stepIndex` is its index in `test.steps`. */
export interface Sample extends CurvePoint {
  stepIndex: number;
}

/** The samples taken at one intensity, in entry order. */
export type SampleGroup = [Sample, ...Sample[]];

/** Groups the included steps by intensity, in ascending order of effort. */
export function groupSamples({ unit, steps }: TestSteps): SampleGroup[] {
  const samples: Sample[] = [];
  steps.forEach(({ intensity, lactate, heartRate, excluded }, stepIndex) => {
    if (excluded) return;
    samples.push({ stepIndex, effort: toEffort(unit, intensity), intensity, lactate, heartRate });
  });
  samples.sort((left, right) => left.effort - right.effort);

  const groups: SampleGroup[] = [];
  for (const sample of samples) {
    const group = groups.at(-1);
    if (group && isEqual(group[0].effort, sample.effort)) group.push(sample);
    else groups.push([sample]);
  }
  return groups;
}

export function hasReachedObla({ steps }: TestSteps): boolean {
  return steps.some((step) => !step.excluded && isAtLeast(step.lactate, OBLA_LEVEL));
}

export function findPeakHeartRate({ steps }: Pick<TestReadings, 'steps'>): number | null {
  const heartRates = steps
    .filter((step) => !step.excluded)
    .map((step) => step.heartRate)
    .filter((heartRate) => heartRate !== null);
  return heartRates.length > 0 ? Math.max(...heartRates) : null;
}
