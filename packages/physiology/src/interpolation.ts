import { buildCurve } from './curve';
import { isAtLeast, isEqual } from './decimal';
import { toEffort, toIntensity, type IntensityUnit } from './effort';
import type { CurvePoint, PlotPoint, TestSteps, Threshold } from './types';

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Lactate at `effort` on the straight line through `start` and `end`. */
export function interpolateLactate(start: PlotPoint, end: PlotPoint, effort: number): number {
  return interpolateValue(start.lactate, end.lactate, getEffortFraction(start, end, effort));
}

/**
 * The readings at `effort`, or null outside the tested range. An effort on a point returns that
 * point's own values, whatever its neighbours lack.
 */
export function interpolateCurve(
  unit: IntensityUnit,
  points: readonly CurvePoint[],
  effort: number,
): Threshold | null {
  const endIndex = points.findIndex((point) => isAtLeast(point.effort, effort));
  const end = points[endIndex];
  if (!end) return null;
  if (isEqual(end.effort, effort)) {
    return { intensity: end.intensity, lactate: end.lactate, heartRate: end.heartRate };
  }

  const start = points[endIndex - 1];
  if (!start) return null;
  return {
    intensity: toIntensity(unit, effort),
    lactate: interpolateLactate(start, end, effort),
    heartRate: interpolateHeartRate(start, end, effort),
  };
}

/** Lactate and heart rate at `intensity`, or null outside the tested range. */
export function interpolateReading(
  test: TestSteps,
  intensity: number,
): Pick<Threshold, 'lactate' | 'heartRate'> | null {
  const reading = interpolateCurve(test.unit, buildCurve(test), toEffort(test.unit, intensity));
  return reading && { lactate: reading.lactate, heartRate: reading.heartRate };
}

function interpolateHeartRate(start: CurvePoint, end: CurvePoint, effort: number): number | null {
  if (start.heartRate === null || end.heartRate === null) return null;
  return interpolateValue(start.heartRate, end.heartRate, getEffortFraction(start, end, effort));
}

function getEffortFraction(start: PlotPoint, end: PlotPoint, effort: number): number {
  return (effort - start.effort) / (end.effort - start.effort);
}
