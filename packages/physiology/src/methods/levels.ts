import { listAdjacentPairs } from '../arrays';
import { isAbove, isAtLeast, isAtMost, isBelow, isEqual } from '../decimal';
import { interpolateValue } from '../interpolation';
import type { CurvePoint, PlotPoint } from '../types';
import type { Analysis, MethodInput } from './analysis';

const BASELINE_OFFSET = 0.5;

/** Baseline + 0.5, where baseline is `restingLactate`, or else the lower of the first two points. */
export function getBaselineLevel(
  points: readonly CurvePoint[],
  restingLactate: number | null,
): number {
  const baseline = restingLactate ?? Math.min(...points.slice(0, 2).map((point) => point.lactate));
  return baseline + BASELINE_OFFSET;
}

export function analyzeBaselineLevel(input: MethodInput): Analysis {
  const level = getBaselineLevel(input.points, input.restingLactate);
  return {
    outcome: findFirstRiseAbove(input, level),
    buildGeometry: () => ({ type: 'level', level }),
  };
}

export function analyzeFixedLevel(input: MethodInput, level: number): Analysis {
  return {
    outcome: findLastRiseTo(input, level),
    buildGeometry: () => ({ type: 'level', level }),
  };
}

function findFirstRiseAbove(
  { points, restingLactate }: MethodInput,
  level: number,
): Analysis['outcome'] {
  const rise = listAdjacentPairs(points).find(
    ([start, end]) => isAtMost(start.lactate, level) && isAbove(end.lactate, level),
  );
  if (rise) return interpolateCrossing(rise, level);

  const lactates = points.map((point) => point.lactate);
  const peakLactate = Math.max(...lactates);
  if (isAtMost(peakLactate, level)) return { type: 'peakBelowLevel', level, peakLactate };

  const lowestLactate = Math.min(...lactates);
  if (restingLactate !== null && isAbove(lowestLactate, level)) {
    return { type: 'lowRestingLactate', level, restingLactate, lowestLactate };
  }
  return { type: 'noRiseThroughLevel', level };
}

/** Takes the last rise, so that one early high reading is not the threshold. */
function findLastRiseTo({ points, first }: MethodInput, level: number): Analysis['outcome'] {
  const rises = listAdjacentPairs(points).filter(
    ([start, end]) => isBelow(start.lactate, level) && isAtLeast(end.lactate, level),
  );
  const lastRise = rises.at(-1);
  if (lastRise) return interpolateCrossing(lastRise, level);

  const lactates = points.map((point) => point.lactate);
  const peakLactate = Math.max(...lactates);
  if (isBelow(peakLactate, level)) return { type: 'peakBelowLevel', level, peakLactate };
  if (isBelow(Math.min(...lactates), level)) return { type: 'noRiseThroughLevel', level };
  if (isEqual(first.lactate, level)) return { effort: first.effort, lactate: level };
  return { type: 'startAboveLevel', level, firstLactate: first.lactate };
}

function interpolateCrossing([start, end]: [CurvePoint, CurvePoint], level: number): PlotPoint {
  const pointOnLevel = [start, end].find((point) => isEqual(point.lactate, level));
  if (pointOnLevel) return { effort: pointOnLevel.effort, lactate: level };

  const fraction = (level - start.lactate) / (end.lactate - start.lactate);
  return { effort: interpolateValue(start.effort, end.effort, fraction), lactate: level };
}
