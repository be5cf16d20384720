import { describe, expect, it } from 'vitest';
import { fitSegments } from './segments';

/** Points at x = 0…5, with slope 0.5 up to (`breakX`, 1) and slope 3 after it. */
function createPoints(breakX: number) {
  return [0, 1, 2, 3, 4, 5].map((x) => ({ x, y: 1 + (x < breakX ? 0.5 : 3) * (x - breakX) }));
}

describe('fitSegments', () => {
  it.each([1, 2, 2.3, 4])('recovers segments that meet at x = %d', (breakX) => {
    expect(fitSegments(createPoints(breakX))).toEqual({
      breakX: expect.closeTo(breakX, 9),
      breakY: expect.closeTo(1, 9),
      leftSlope: expect.closeTo(0.5, 9),
      rightSlope: expect.closeTo(3, 9),
    });
  });

  it.each([
    [0.5, 1],
    [4.5, 4],
  ])('limits a break at x = %d to the inner point at x = %d', (breakX, expected) => {
    expect(fitSegments(createPoints(breakX)).breakX).toBeCloseTo(expected, 9);
  });
});
