import {
  findQuestionableReadings,
  hasReachedObla,
  OBLA_LEVEL,
  toEffort,
  type ReadingSign,
} from '@millimole/physiology';
import findLast from 'lodash/findLast';
import type { Step, StepTest } from '@/db/schemas';
import {
  formatCount,
  formatHeartRate,
  formatIntensity,
  formatLactate,
  formatTenths,
  joinDetails,
} from '../format';
import { MAX_STEP_COUNT } from '../limits';
import { getEntryUnit } from '../units';

/** "270 W · 165 bpm · 3.6 mmol/L". */
export function describeStep(test: StepTest, { intensity, heartRate, lactate }: Step): string {
  return joinDetails([
    formatIntensity(getEntryUnit(test), intensity),
    heartRate !== null && formatHeartRate(heartRate),
    formatLactate(lactate),
  ]);
}

/** Warns when `intensity` at `stepIndex` is no harder than the included step before it. */
export function findOrderWarning(
  test: StepTest,
  stepIndex: number,
  intensity: number,
): string | undefined {
  const previous = findLast(test.steps.slice(0, stepIndex), (step) => !step.excluded);
  if (!previous || toEffort(test.unit, intensity) > toEffort(test.unit, previous.intensity)) {
    return undefined;
  }
  const consequence =
    intensity === previous.intensity ? 'The two are averaged.' : 'Steps are sorted by effort.';
  return `Intensity does not rise from step ${previous.index + 1}. ${consequence}`;
}

const SIGN_MESSAGES: Record<ReadingSign, (step: Step) => string> = {
  missedDecimalPoint: ({ lactate }) =>
    `Lactate jumps to ${formatTenths(lactate)}. Did you mean ${formatTenths(lactate / 10)}?`,
  lactateAboveNext: () =>
    'Lactate is well above the next harder step. Sweat on the sample, or a mistyped intensity?',
  earlyLactateSpike: () => 'Lactate rises here, then falls back. A bad sample sets LT1 too low.',
  heartRateAboveNext: () =>
    'Heart rate is well above the next harder step. A mistyped heart rate or intensity?',
};

/** One bad sample can show several signs. The first of these is the most specific. */
const LACTATE_SIGNS = ['missedDecimalPoint', 'lactateAboveNext', 'earlyLactateSpike'] as const;

export interface QuestionableStep {
  step: Step;
  message: string;
}

export function listQuestionableSteps(test: StepTest): QuestionableStep[] {
  const readings = findQuestionableReadings(test);
  return test.steps.flatMap((step) => {
    const signs = readings
      .filter(({ stepIndex }) => stepIndex === step.index)
      .map(({ sign }) => sign);
    const messages = [
      LACTATE_SIGNS.find((sign) => signs.includes(sign)),
      signs.find((sign) => sign === 'heartRateAboveNext'),
    ].flatMap((sign) => (sign ? SIGN_MESSAGES[sign](step) : []));
    return messages.length > 0 ? { step, message: messages.join(' ') } : [];
  });
}

/** Where a running test stands. It describes the data and never urges the athlete on. */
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
