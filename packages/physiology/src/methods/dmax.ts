import { listAdjacentPairs } from '../arrays';
import { isAbove, isAtLeast, isAtMost, isBelow } from '../decimal';
import { evaluateCubic, findConvexTangent, fitCubic, type Cubic } from '../fits/cubic';
import { interpolateLactate } from '../interpolation';
import { MIN_LACTATE } from '../limits';
import type { PlotPoint } from '../types';
import { samplePlot, type Analysis, type MethodInput } from './analysis';
import { findShapeFailure } from './shape';

const SHARP_RISE = 0.4;

/** A cubic in x = (effort - `centre`) / `halfRange`, which maps the tested range to [-1, 1]. */
interface LactateFit {
  cubic: Cubic;
  centre: number;
  halfRange: number;
}

export function analyzeDmax(input: MethodInput): Analysis {
  const shapeFailure = findShapeFailure(input);
  return shapeFailure ? { outcome: shapeFailure } : analyzeChord(input, input.first);
}

export function analyzeModifiedDmax(input: MethodInput): Analysis {
  const shapeFailure = findShapeFailure(input);
  if (shapeFailure) return { outcome: shapeFailure };

  const sharpRise = listAdjacentPairs(input.points).find(([start, end]) =>
    isAbove(end.lactate - start.lactate, SHARP_RISE),
  );
  return sharpRise ? analyzeChord(input, sharpRise[0]) : { outcome: { type: 'noSharpRise' } };
}

/** Dmax against the chord from the measured point `start` to the last measured point. */
function analyzeChord(input: MethodInput, start: PlotPoint): Analysis {
  const { first, last } = input;
  if (isAtMost(last.lactate, start.lactate)) {
    return {
      outcome: { type: 'noNetRise', startLactate: start.lactate, lastLactate: last.lactate },
    };
  }

  const fit = fitLactate(input);
  const threshold = findFarthestBelowChord(fit, start, last);
  if (!threshold || isBelow(threshold.lactate, MIN_LACTATE)) return { outcome: { type: 'noBend' } };

  return {
    outcome: threshold,
    buildGeometry: () => ({
      type: 'dmax',
      curve: samplePlot(first.effort, last.effort, (effort) => evaluateFit(fit, effort)),
      chord: [
        { effort: start.effort, lactate: start.lactate },
        { effort: last.effort, lactate: last.lactate },
      ],
      gap: [
        threshold,
        { effort: threshold.effort, lactate: interpolateLactate(start, last, threshold.effort) },
      ],
    }),
  };
}

function fitLactate({ points, first, last }: MethodInput): LactateFit {
  const centre = (first.effort + last.effort) / 2;
  const halfRange = (last.effort - first.effort) / 2;
  const cubic = fitCubic(
    points.map(({ effort, lactate }) => ({ x: (effort - centre) / halfRange, y: lactate })),
  );
  return { cubic, centre, halfRange };
}

function evaluateFit({ cubic, centre, halfRange }: LactateFit, effort: number): number {
  return evaluateCubic(cubic, (effort - centre) / halfRange);
}

/**
 * Perpendicular distance is proportional to the vertical gap, so both peak where the cubic is
 * parallel to the chord. Returns null if the cubic is never below the chord, or is farthest below
 * it at one of its ends.
 */
function findFarthestBelowChord(
  fit: LactateFit,
  start: PlotPoint,
  end: PlotPoint,
): PlotPoint | null {
  const chordSlope = (end.lactate - start.lactate) / (end.effort - start.effort);
  const tangentX = findConvexTangent(fit.cubic, chordSlope * fit.halfRange);
  if (tangentX === null) return null;

  const effort = fit.centre + tangentX * fit.halfRange;
  if (isAtMost(effort, start.effort) || isAtLeast(effort, end.effort)) return null;

  const measureGap = (atEffort: number) =>
    interpolateLactate(start, end, atEffort) - evaluateFit(fit, atEffort);
  const gap = measureGap(effort);
  const largestEndGap = Math.max(measureGap(start.effort), measureGap(end.effort));
  if (isAtMost(gap, 0) || isBelow(gap, largestEndGap)) return null;
  return { effort, lactate: evaluateFit(fit, effort) };
}
