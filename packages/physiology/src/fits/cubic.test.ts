import { describe, expect, it } from 'vitest';
import { findConvexTangent, fitCubic } from './cubic';

describe('fitCubic', () => {
  it.each([
    ['evenly spaced', [-1, -0.5, 0, 0.5, 1]],
    ['clustered', [-1, -0.999, -0.998, 1]],
  ])('recovers a cubic from %s points', (_name, xValues) => {
    const points = xValues.map((x) => ({ x, y: 2 - x + 3 * x ** 2 + 0.5 * x ** 3 }));
    expect(fitCubic(points)).toEqual([2, -1, 3, 0.5].map((value) => expect.closeTo(value, 6)));
  });
});

describe('findConvexTangent', () => {
  it.each([
    ['x³', [0, 0, 0, 1], 3, 1],
    ['-x³', [0, 0, 0, -1], -3, -1],
    ['x²', [0, 0, 1, 0], 1, 0.5],
  ] as const)('finds the tangent of %s', (_name, cubic, slope, expected) => {
    expect(findConvexTangent(cubic, slope)).toBe(expected);
  });

  it.each([
    ['a concave parabola', [0, 0, -1, 0]],
    ['a line', [0, 1, 0, 0]],
    ['a cubic that is steeper everywhere', [0, 2, 0, 1]],
  ] as const)('is null for %s', (_name, cubic) => {
    expect(findConvexTangent(cubic, 1)).toBeNull();
  });
});
