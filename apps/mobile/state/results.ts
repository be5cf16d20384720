import { detectThreshold, interpolateReading } from '@millimole/physiology';
import isMatch from 'lodash/isMatch';
import {
  THRESHOLD_KINDS,
  type StepTest,
  type TestResults,
  type ThresholdKind,
  type ThresholdResult,
} from '@/db/schemas';
import type { Override } from './types';

export function buildManualResult(
  test: StepTest,
  kind: ThresholdKind,
  { intensity, heartRate }: Override,
): ThresholdResult {
  const reading = interpolateReading(test, intensity);
  return {
    testId: test.id,
    kind,
    intensity,
    heartRate: reading?.heartRate ?? heartRate,
    lactate: reading?.lactate ?? null,
    method: 'manual',
    manual: true,
    manualHeartRate: heartRate,
    error: null,
  };
}

function buildDetectedResult(test: StepTest, kind: ThresholdKind): ThresholdResult {
  const method = kind === 'LT1' ? test.lt1Method : test.lt2Method;
  const outcome = detectThreshold(method, test);
  const threshold = 'error' in outcome ? null : outcome;
  return {
    testId: test.id,
    kind,
    intensity: threshold?.intensity ?? null,
    heartRate: threshold?.heartRate ?? null,
    lactate: threshold?.lactate ?? null,
    method,
    manual: false,
    manualHeartRate: null,
    error: 'error' in outcome ? outcome.error : null,
  };
}

function deriveResult(
  test: StepTest,
  kind: ThresholdKind,
  previous: ThresholdResult | undefined,
): ThresholdResult | null {
  if (previous?.manual && previous.intensity !== null) {
    const override = { intensity: previous.intensity, heartRate: previous.manualHeartRate };
    return buildManualResult(test, kind, override);
  }
  return test.status === 'complete' ? buildDetectedResult(test, kind) : null;
}

/**
 * Derives the results of `test` from its steps and the overrides in `previousResults`. A draft has
 * only overrides. An unchanged result keeps its identity, and a changed one its unknown fields.
 */
export function deriveResults(
  test: StepTest,
  previousResults: TestResults = {},
): ThresholdResult[] {
  return THRESHOLD_KINDS.flatMap((kind) => {
    const previous = previousResults[kind];
    const result = deriveResult(test, kind, previous);
    if (!result) return [];
    return previous && isMatch(previous, result) ? previous : { ...previous, ...result };
  });
}

export function groupResultsByTest(
  results: readonly ThresholdResult[],
): Record<string, TestResults> {
  const resultsByTest: Record<string, TestResults> = {};
  for (const result of results) {
    const testResults = resultsByTest[result.testId] ?? {};
    testResults[result.kind] = result;
    resultsByTest[result.testId] = testResults;
  }
  return resultsByTest;
}
