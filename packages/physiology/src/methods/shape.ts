import { isAbove, isAtLeast } from '../decimal';
import { interpolateLactate } from '../interpolation';
import type { CurvePoint, FailureCause } from '../types';
import type { MethodInput } from './analysis';

const MAX_FLAT_RISE = 0.5;
const MIN_BEND_DEPTH = 0.2;

/** Why the readings have no bend for a fitted method to locate, or null if they have one. */
export function findShapeFailure({ points, first, last }: MethodInput): FailureCause | null {
  if (isFlat(points)) return { type: 'flatCurve' };

  const depths = points.map(
    (point) => interpolateLactate(first, last, point.effort) - point.lactate,
  );
  if (depths.some((depth) => isAtLeast(depth, MIN_BEND_DEPTH))) return null;

  const bendsDownward = depths.some((depth) => isAtLeast(-depth, MIN_BEND_DEPTH));
  return { type: bendsDownward ? 'noBend' : 'straightCurve' };
}

function isFlat(points: readonly CurvePoint[]): boolean {
  let lowestLactate = Infinity;
  for (const { lactate } of points) {
    lowestLactate = Math.min(lowestLactate, lactate);
    if (isAbove(lactate - lowestLactate, MAX_FLAT_RISE)) return false;
  }
  return true;
}
