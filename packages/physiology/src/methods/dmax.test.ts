import { assert, describe, expect, it } from 'vitest';
import { getMethodGeometry } from '../detection';
import {
  appendStep,
  createCyclingTest,
  createStep,
  getFailureCause,
  requireThreshold,
  TYPICAL_LACTATES,
} from '../testing/readings';
import type { TestReadings } from '../types';

// 1 + ((watts - 150) / 30)². A parabola is farthest from any chord at the chord's midpoint.
const PARABOLA_TEST = createCyclingTest([1, 2, 5, 10]);

function requireGeometry(method: 'dmax' | 'modDmax', test: TestReadings) {
  const geometry = getMethodGeometry(method, test);
  assert(geometry?.type === 'dmax');
  return geometry;
}

describe('Dmax', () => {
  it('takes lactate from the cubic and heart rate from the steps', () => {
    expect(requireThreshold('dmax', PARABOLA_TEST)).toEqual({
      intensity: expect.closeTo(195, 9),
      lactate: expect.closeTo(3.25, 9),
      heartRate: expect.closeTo(135, 9),
    });
  });

  it.each([2.5, 3.0])('fails when the chord runs from 3.0 to %d', (lastLactate) => {
    const cause = getFailureCause('dmax', createCyclingTest([3.0, 1.0, 1.5, lastLactate]));
    expect(cause).toEqual({ type: 'noNetRise', startLactate: 3, lastLactate });
  });

  it.each([
    ['is under 0.3 at its farthest point', [1.0, 0.3, 0.3, 0.3, 1.3, 3.3]],
    ['is never below the chord', [0.9, 1.9, 2.3, 2.3, 4.3, 4.1]],
    ['is farthest below the chord at an end', [0.8, 0.6, 2.6, 2.7, 2.5, 3.0]],
    ['has a smaller gap at its tangent than at an end', [0.9, 1.4, 1.8, 3.8, 2.8, 3.8]],
  ])('fails when the cubic %s', (_name, lactates) => {
    expect(getFailureCause('dmax', createCyclingTest(lactates))).toEqual({ type: 'noBend' });
  });
});

describe('modified Dmax', () => {
  it.each([
    ['passes over a rise of exactly 0.4', [1.0, 1.2, 1.6, 2.4, 7.0], 210],
    ['passes over a two-decimal rise of exactly 0.4', [1.0, 1.15, 1.55, 2.4, 7.0], 210],
    ['starts before a rise of 0.41', [1.0, 1.15, 1.56, 2.4, 7.0], 180],
  ])('%s', (_name, lactates, expected) => {
    expect(requireGeometry('modDmax', createCyclingTest(lactates)).chord[0].effort).toBe(expected);
  });

  it.each([
    ['passes over an averaged rise of exactly 0.4', 1.7, 210],
    ['starts before an averaged rise of 0.45', 1.8, 180],
  ])('%s', (_name, repeatLactate, expected) => {
    const test = createCyclingTest([1.0, 1.2, 1.5, 2.4, 7.0]);
    const { chord } = requireGeometry('modDmax', appendStep(test, createStep(210, repeatLactate)));
    expect(chord[0].effort).toBe(expected);
  });

  it('fails when no rise exceeds 0.4', () => {
    const test = createCyclingTest([1.0, 1.0, 1.2, 1.6, 2.0, 2.4]);
    expect(getFailureCause('modDmax', test)).toEqual({ type: 'noSharpRise' });
  });

  it('fails when the last point is below the start of the chord', () => {
    const cause = getFailureCause('modDmax', createCyclingTest([1.0, 1.4, 3.0, 0.8, 1.2]));
    expect(cause).toEqual({ type: 'noNetRise', startLactate: 1.4, lastLactate: 1.2 });
  });
});

describe('Dmax geometry', () => {
  it('joins measured points with the chord', () => {
    expect(requireGeometry('modDmax', createCyclingTest(TYPICAL_LACTATES)).chord).toEqual([
      { effort: 210, lactate: 1.4 },
      { effort: 300, lactate: 6 },
    ]);
  });

  it('draws the gap from the threshold vertically to the chord', () => {
    expect(requireGeometry('dmax', PARABOLA_TEST).gap).toEqual([
      { effort: expect.closeTo(195, 9), lactate: expect.closeTo(3.25, 9) },
      { effort: expect.closeTo(195, 9), lactate: expect.closeTo(5.5, 9) },
    ]);
  });

  it('samples the cubic', () => {
    const { curve } = requireGeometry('dmax', PARABOLA_TEST);
    const expected = curve.map(({ effort }) => expect.closeTo(1 + ((effort - 150) / 30) ** 2, 9));
    expect(curve.map(({ lactate }) => lactate)).toEqual(expected);
  });

  it('spans the whole tested range, even when the chord starts later', () => {
    const { curve } = requireGeometry('modDmax', createCyclingTest(TYPICAL_LACTATES));
    expect([curve[0]?.effort, curve.at(-1)?.effort]).toEqual([150, 300]);
  });
});
