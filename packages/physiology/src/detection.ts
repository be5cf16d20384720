import { buildCurve } from './curve';
import { interpolateCurve } from './interpolation';
import { MIN_POINT_COUNT, OBLA_LEVEL } from './limits';
import type { Analysis, MethodInput } from './methods/analysis';
import { analyzeDmax, analyzeModifiedDmax } from './methods/dmax';
import { analyzeBaselineLevel, analyzeFixedLevel } from './methods/levels';
import { analyzeLogLog } from './methods/loglog';
import type {
  CurvePoint,
  DetectionFailure,
  FailureCause,
  MethodGeometry,
  TestReadings,
  Threshold,
} from './types';

export const LT1_METHODS = ['baselinePlus05', 'loglog', 'fixed2'] as const;
export const LT2_METHODS = ['modDmax', 'dmax', 'obla4'] as const;
export type Lt1Method = (typeof LT1_METHODS)[number];
export type Lt2Method = (typeof LT2_METHODS)[number];
export type ThresholdMethod = Lt1Method | Lt2Method;

const ANALYZERS: Record<ThresholdMethod, (input: MethodInput) => Analysis> = {
  baselinePlus05: analyzeBaselineLevel,
  loglog: analyzeLogLog,
  fixed2: (input) => analyzeFixedLevel(input, 2),
  modDmax: analyzeModifiedDmax,
  dmax: analyzeDmax,
  obla4: (input) => analyzeFixedLevel(input, OBLA_LEVEL),
};

export function detectThreshold(
  method: ThresholdMethod,
  test: TestReadings,
): Threshold | DetectionFailure {
  const points = buildCurve(test);
  const { outcome } = analyzeCurve(method, test, points);
  if ('type' in outcome) return createFailure(outcome);

  const reading = interpolateCurve(test.unit, points, outcome.effort);
  if (!reading) {
    throw new RangeError(`Method ${method} returned effort ${outcome.effort} outside the curve`);
  }
  return { intensity: reading.intensity, lactate: outcome.lactate, heartRate: reading.heartRate };
}

/**
 * What a chart draws to show how `method` works on `test`. Null with too few steps, and for a
 * fitted method that has no answer. A level is returned even when it is never reached.
 */
export function getMethodGeometry(
  method: ThresholdMethod,
  test: TestReadings,
): MethodGeometry | null {
  return analyzeCurve(method, test, buildCurve(test)).buildGeometry?.() ?? null;
}

function analyzeCurve(
  method: ThresholdMethod,
  { unit, restingLactate }: TestReadings,
  points: readonly CurvePoint[],
): Analysis {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length < MIN_POINT_COUNT) {
    return { outcome: { type: 'tooFewSteps', pointCount: points.length } };
  }
  return ANALYZERS[method]({ unit, points, first, last, restingLactate });
}

function createFailure(cause: FailureCause): DetectionFailure {
  return cause.type === 'tooFewSteps'
    ? { error: 'At least 4 steps needed', cause }
    : { error: 'Threshold not reached within tested range', cause };
}
