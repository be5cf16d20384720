import { hasReachedObla, OBLA_LEVEL, toEffort } from '@millimole/physiology';
import findLast from 'lodash/findLast';
import type { StepTest } from '@/db/schemas';
import { formatCount, formatLactate } from '../format';
import { MAX_STEP_COUNT } from '../limits';

/** A step above this multiple of the previous effort is probably mistyped: 1240 W for 240 W. */
const MAX_EFFORT_RATIO = 3;

/** Compares `intensity` at `stepIndex` with the included step before it. */
export function findIntensityWarning(
  test: StepTest,
  stepIndex: number,
  intensity: number,
): string | undefined {
  const previous = findLast(test.steps.slice(0, stepIndex), (step) => !step.excluded);
  if (!previous) return undefined;
  const effortRatio = toEffort(test.unit, intensity) / toEffort(test.unit, previous.intensity);
  if (effortRatio > MAX_EFFORT_RATIO) {
    return `Intensity jumps far above step ${previous.index + 1}. Is one of them mistyped?`;
  }
  if (effortRatio > 1) return undefined;
  const consequence = effortRatio === 1 ? 'The two are averaged.' : 'Steps are sorted by effort.';
  return `Intensity does not rise from step ${previous.index + 1}. ${consequence}`;
}

/** The status line of a draft. For safety, it states facts and never suggests another step. */
export function describeTestStatus(test: StepTest, missingStepCount: number): string {
  const level = formatLactate(OBLA_LEVEL);
  if (test.steps.length >= MAX_STEP_COUNT) {
    return `A test holds at most ${MAX_STEP_COUNT} steps. Delete one to add another.`;
  }
  if (missingStepCount > 0) {
    const noun = test.steps.length > 0 ? 'more step' : 'step';
    return `Finish needs ${formatCount(missingStepCount, noun)}.`;
  }
  return hasReachedObla(test)
    ? `Enough steps to finish. Lactate has reached ${level}.`
    : `Enough steps to finish. No reading has reached ${level}, so LT2 may come out low.`;
}
