import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, it } from 'vitest';
import { chooseTargets, findNearestPoint } from './targets';

const TARGET_SIZE = 44;

const pointsArbitrary = fc.array(fc.record({ x: fc.nat(120), y: fc.nat(120) }), { minLength: 1 });

describe('chooseTargets', () => {
  it('gives each point a target when the points are over half a target apart', () => {
    const points = [0, 23, 46].map((x) => ({ x, y: 0 }));
    expect(chooseTargets(points, TARGET_SIZE)).toEqual(points);
  });

  it('needs 11 targets for a line of 250 adjacent points', () => {
    const points = range(250).map((x) => ({ x, y: 0 }));
    expect(chooseTargets(points, TARGET_SIZE)).toHaveLength(11);
  });

  it('covers every point', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const targets = chooseTargets(points, TARGET_SIZE);
        for (const point of points) {
          const distances = targets.map(({ x, y }) =>
            Math.max(Math.abs(x - point.x), Math.abs(y - point.y)),
          );
          expect(Math.min(...distances)).toBeLessThanOrEqual(TARGET_SIZE / 2);
        }
      }),
    );
  });
});

describe('findNearestPoint', () => {
  it('measures distance in both directions', () => {
    const pointAbove = { x: 10, y: 0 };
    const pointBeside = { x: 14, y: 20 };
    expect(findNearestPoint([pointAbove, pointBeside], { x: 10, y: 20 })).toBe(pointBeside);
  });
});
