import minBy from 'lodash/minBy';
import type { Point } from '../charts/plot';

/**
 * Chooses the points on which to centre square touch targets of `targetSize`. Every point lies in
 * a target and no target covers another's centre, so the chart's area bounds the target count.
 */
export function chooseTargets<T extends Point>(points: readonly T[], targetSize: number): T[] {
  const targets: T[] = [];
  for (const point of points) {
    const isCovered = targets.some(
      ({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) <= targetSize / 2,
    );
    if (!isCovered) targets.push(point);
  }
  return targets;
}

export function findNearestPoint<T extends Point>(
  points: readonly T[],
  touch: Point,
): T | undefined {
  return minBy(points, ({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
}
