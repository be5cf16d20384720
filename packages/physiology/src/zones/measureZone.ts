import { buildCurve } from '../curve';
import { isAtLeast, isAtMost } from '../decimal';
import { toEffort } from '../effort';
import { interpolateReading } from '../interpolation';
import type { CurvePoint, TestSteps, Threshold } from '../types';
import type { Zone } from './buildZones';

/**
 * The readings at both ends of the tested part of `zone`. Null if the zone lies outside the tested
 * range, or only touches one of its ends.
 */
export function measureZone(
  test: TestSteps,
  { lowIntensity, highIntensity }: Pick<Zone, 'lowIntensity' | 'highIntensity'>,
): { easier: Threshold; harder: Threshold } | null {
  const points = buildCurve(test);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const lowEffort = lowIntensity === null ? -Infinity : toEffort(test.unit, lowIntensity);
  const highEffort = highIntensity === null ? Infinity : toEffort(test.unit, highIntensity);
  if (isAtLeast(lowEffort, last.effort) || isAtMost(highEffort, first.effort)) return null;

  return {
    easier: measureBound(test, lowIntensity) ?? toThreshold(first),
    harder: measureBound(test, highIntensity) ?? toThreshold(last),
  };
}

/** Null for an open end and for an `intensity` outside the tested range. */
function measureBound(test: TestSteps, intensity: number | null): Threshold | null {
  if (intensity === null) return null;
  const reading = interpolateReading(test, intensity);
  return reading && { intensity, ...reading };
}

function toThreshold({ intensity, lactate, heartRate }: CurvePoint): Threshold {
  return { intensity, lactate, heartRate };
}
