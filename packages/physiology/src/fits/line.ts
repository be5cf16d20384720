import { averageBy, sumBy } from '../arrays';

export interface DataPoint {
  x: number;
  y: number;
}

export interface Line {
  intercept: number;
  slope: number;
}

/** Ordinary least squares. `points` needs at least two distinct x values. */
export function fitLine(points: readonly DataPoint[]): Line {
  const meanX = averageBy(points, ({ x }) => x);
  const meanY = averageBy(points, ({ y }) => y);
  const slope =
    sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(points, ({ x }) => (x - meanX) ** 2);
  return { intercept: meanY - slope * meanX, slope };
}

/** The x at which two lines meet, or null if they are parallel. */
export function findIntersection(left: Line, right: Line): number | null {
  if (left.slope === right.slope) return null;
  return (right.intercept - left.intercept) / (left.slope - right.slope);
}
