import { listAdjacentPairs, sumBy } from '../arrays';
import { findIntersection, fitLine, type DataPoint } from './line';

/** Two straight segments that meet at (`breakX`, `breakY`). */
export interface Segments {
  breakX: number;
  breakY: number;
  leftSlope: number;
  rightSlope: number;
}

export function evaluateSegments(segments: Segments, x: number): number {
  const slope = x < segments.breakX ? segments.leftSlope : segments.rightSlope;
  return segments.breakY + slope * (x - segments.breakX);
}

/**
 * The least-squares fit whose break lies anywhere from the second point to the second-last.
 * `points` needs at least four distinct x values, in ascending order.
 */
export function fitSegments(points: readonly DataPoint[]): Segments {
  const fits = listCandidateBreaks(points).map((breakX) => {
    const segments = fitAtBreak(points, breakX);
    const squaredError = sumBy(points, ({ x, y }) => (y - evaluateSegments(segments, x)) ** 2);
    return { segments, squaredError };
  });
  return fits.reduce((best, fit) => (fit.squaredError < best.squaredError ? fit : best)).segments;
}

/**
 * Between two adjacent points, the optimal break is the intersection of the lines fitted to each
 * side separately if that lies between them, and otherwise one of the two points. The candidates
 * therefore include the exact optimum, with no search.
 */
function listCandidateBreaks(points: readonly DataPoint[]): number[] {
  const innerPoints = points.slice(1, -1);
  const candidates = innerPoints.map(({ x }) => x);
  for (const [start, end] of listAdjacentPairs(innerPoints)) {
    const intersection = findIntersection(
      fitLine(points.filter(({ x }) => x <= start.x)),
      fitLine(points.filter(({ x }) => x >= end.x)),
    );
    if (intersection !== null && intersection > start.x && intersection < end.x) {
      candidates.push(intersection);
    }
  }
  return candidates;
}

/** Solves the three normal equations for a fixed `breakX` by eliminating both slopes. */
function fitAtBreak(points: readonly DataPoint[], breakX: number): Segments {
  const leftPoints = points.filter(({ x }) => x < breakX);
  const rightPoints = points.filter(({ x }) => x > breakX);
  const left = sumMoments(leftPoints, breakX);
  const right = sumMoments(rightPoints, breakX);
  const sumY = sumBy(points, ({ y }) => y);
  const breakY =
    (sumY - (left.x * left.xy) / left.xx - (right.x * right.xy) / right.xx) /
    (points.length - left.x ** 2 / left.xx - right.x ** 2 / right.xx);
  return {
    breakX,
    breakY,
    leftSlope: (left.xy - breakY * left.x) / left.xx,
    rightSlope: (right.xy - breakY * right.x) / right.xx,
  };
}

/** Σx, Σx² and Σxy, with x measured from `originX`. */
function sumMoments(points: readonly DataPoint[], originX: number) {
  return {
    x: sumBy(points, ({ x }) => x - originX),
    xx: sumBy(points, ({ x }) => (x - originX) ** 2),
    xy: sumBy(points, ({ x, y }) => (x - originX) * y),
  };
}
