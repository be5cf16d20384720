import { buildCurve } from './curve';
import { isAbove, isAtLeast, isAtMost, isBelow } from './decimal';
import { getBaselineLevel } from './methods/levels';
import { groupSamples, type Sample } from './samples';
import type { TestReadings } from './types';

/** In the order reported for one step: the most specific explanation first. */
const READING_SIGNS = [
  'missedDecimalPoint',
  'lactateAboveNext',
  'earlyLactateSpike',
  'heartRateAboveNext',
] as const;
export type ReadingSign = (typeof READING_SIGNS)[number];

export interface QuestionableReading {
  stepIndex: number;
  sign: ReadingSign;
}

/** What a sample is compared with. Samples are never averaged, so a bad one cannot hide. */
interface SampleContext {
  /** Samples at the next easier intensity. */
  previous: readonly Sample[];
  /** Samples at the same intensity, the checked one included. */
  current: readonly Sample[];
  /** Samples at the next harder intensity. */
  next: readonly Sample[];
  /** Samples at every harder intensity. */
  harder: readonly Sample[];
  restingLactate: number | null;
  baselineLevel: number;
}

const MIN_LACTATE_DROP = 1;
const MIN_HEART_RATE_DROP = 10;
const MISSED_DECIMAL_MIN_LACTATE = 10;
const MISSED_DECIMAL_MIN_RATIO = 5;

const SIGN_CHECKS: Record<ReadingSign, (sample: Sample, context: SampleContext) => boolean> = {
  missedDecimalPoint: isMissedDecimalPoint,
  lactateAboveNext: isLactateAboveNext,
  earlyLactateSpike: isEarlyLactateSpike,
  heartRateAboveNext: isHeartRateAboveNext,
};

/** One entry for each sign that an included step shows, sorted by `stepIndex`. */
export function findQuestionableReadings(test: TestReadings): QuestionableReading[] {
  const { restingLactate } = test;
  const baselineLevel = getBaselineLevel(buildCurve(test), restingLactate);
  const groups = groupSamples(test);
  const readings = groups.flatMap((current, groupIndex) => {
    const context: SampleContext = {
      previous: groups[groupIndex - 1] ?? [],
      current,
      next: groups[groupIndex + 1] ?? [],
      harder: groups.slice(groupIndex + 1).flat(),
      restingLactate,
      baselineLevel,
    };
    return current.flatMap((sample) => checkSample(sample, context));
  });
  readings.sort((left, right) => left.stepIndex - right.stepIndex);
  return readings;
}

function checkSample(sample: Sample, context: SampleContext): QuestionableReading[] {
  const signs = READING_SIGNS.filter((sign) => SIGN_CHECKS[sign](sample, context));
  return signs.map((sign) => ({ stepIndex: sample.stepIndex, sign }));
}

function isMissedDecimalPoint(sample: Sample, context: SampleContext): boolean {
  if (isBelow(sample.lactate, MISSED_DECIMAL_MIN_LACTATE)) return false;

  const { previous, current, restingLactate } = context;
  const earlierRepeats = current.filter((other) => other.stepIndex < sample.stepIndex);
  const precedingLactates = [...previous, ...earlierRepeats].map((other) => other.lactate);
  if (previous.length === 0 && restingLactate !== null) precedingLactates.push(restingLactate);
  return precedingLactates.some((lactate) =>
    isAtLeast(sample.lactate, MISSED_DECIMAL_MIN_RATIO * lactate),
  );
}

function isLactateAboveNext({ lactate }: Sample, { next }: SampleContext): boolean {
  return next.some((other) => isAtLeast(lactate - other.lactate, MIN_LACTATE_DROP));
}

/** Opening steps above the level are not spikes: they do not rise through it or set LT1. */
function isEarlyLactateSpike(sample: Sample, context: SampleContext): boolean {
  const { previous, current, harder, baselineLevel } = context;
  const isAtMostLevel = (other: Sample) => isAtMost(other.lactate, baselineLevel);
  const laterRepeats = current.filter((other) => other.stepIndex > sample.stepIndex);
  return (
    isAbove(sample.lactate, baselineLevel) &&
    previous.some(isAtMostLevel) &&
    [...laterRepeats, ...harder].some(isAtMostLevel)
  );
}

function isHeartRateAboveNext({ heartRate }: Sample, { next }: SampleContext): boolean {
  if (heartRate === null) return false;
  return next.some(
    (other) =>
      other.heartRate !== null && isAtLeast(heartRate - other.heartRate, MIN_HEART_RATE_DROP),
  );
}
