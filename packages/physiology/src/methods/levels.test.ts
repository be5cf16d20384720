import { describe, expect, it } from 'vitest';
import { getMethodGeometry } from '../detection';
import {
  appendStep,
  createCyclingTest,
  createStep,
  getFailureCause,
  requireThreshold,
  TYPICAL_LACTATES,
} from '../testing/readings';

describe('baseline + 0.5', () => {
  it('takes resting lactate as the baseline', () => {
    const test = createCyclingTest([1.0, 1.2, 2.2, 4.0], 1.2);
    expect(requireThreshold('baselinePlus05', test)).toEqual({
      intensity: expect.closeTo(195, 9),
      lactate: 1.7,
      heartRate: expect.closeTo(135, 9),
    });
  });

  it('otherwise takes the lower of the first two points', () => {
    const test = createCyclingTest([1.3, 1.0, 0.8, 2.2]);
    expect(requireThreshold('baselinePlus05', test).lactate).toBe(1.5);
  });

  it('does not count a two-decimal reading on the level as above it', () => {
    // 0.59 + 0.5 is less than 1.09 in floating point.
    const test = createCyclingTest([0.59, 1.09, 1.09, 3.0]);
    expect(requireThreshold('baselinePlus05', test).intensity).toBe(210);
  });

  it('does not count an average on the level as above it', () => {
    // (1.1 + 1.3) / 2 is more than 1.2 in floating point.
    const test = appendStep(createCyclingTest([0.7, 1.1, 1.2, 3.0]), createStep(180, 1.3));
    expect(requireThreshold('baselinePlus05', test).intensity).toBe(210);
  });

  it.each([1.4, 1.5])('fails when lactate peaks at %d and the level is 1.5', (peakLactate) => {
    const cause = getFailureCause(
      'baselinePlus05',
      createCyclingTest([1.0, 1.1, 1.2, peakLactate]),
    );
    expect(cause).toEqual({ type: 'peakBelowLevel', level: 1.5, peakLactate });
  });

  it('fails when resting lactate puts the level under every step', () => {
    const test = createCyclingTest([1.4, 1.4, 1.6, 2.1, 3.6, 6.0], 0.8);
    expect(getFailureCause('baselinePlus05', test)).toEqual({
      type: 'lowRestingLactate',
      level: 1.3,
      restingLactate: 0.8,
      lowestLactate: 1.4,
    });
  });

  it.each([null, 1.0])(
    'fails when only the first step is above the level, resting %s',
    (resting) => {
      const cause = getFailureCause(
        'baselinePlus05',
        createCyclingTest([1.9, 1.0, 1.2, 1.4], resting),
      );
      expect(cause).toEqual({ type: 'noRiseThroughLevel', level: 1.5 });
    },
  );
});

describe('a fixed level', () => {
  it.each([
    ['the last of two rises', [1.0, 3.0, 1.0, 3.0], 225],
    ['a rise that a fall follows', [1.0, 3.0, 1.5, 1.5], 165],
    ['the first of two steps on the level', [1.0, 2.0, 2.0, 3.0], 180],
    ['a last step on the level', [1.0, 1.2, 1.5, 2.0], 240],
    ['a first step on the level, with none below it', [2.0, 2.0, 3.0, 5.0], 150],
    ['a later rise over a first step on the level', [2.0, 1.5, 2.5, 5.0], 195],
  ])('takes %s', (_name, lactates, expected) => {
    expect(requireThreshold('fixed2', createCyclingTest(lactates)).intensity).toBe(expected);
  });

  it('fails when lactate peaks below the level', () => {
    const cause = getFailureCause('obla4', createCyclingTest([1.0, 1.6, 3.0, 2.8]));
    expect(cause).toEqual({ type: 'peakBelowLevel', level: 4, peakLactate: 3 });
  });

  it('fails when the test starts above the level', () => {
    const cause = getFailureCause('fixed2', createCyclingTest([2.3, 2.0, 3.0, 5.0]));
    expect(cause).toEqual({ type: 'startAboveLevel', level: 2, firstLactate: 2.3 });
  });

  it.each([2.0, 2.4])(
    'fails when lactate falls from %d and stays below the level',
    (firstLactate) => {
      const cause = getFailureCause('fixed2', createCyclingTest([firstLactate, 1.4, 1.5, 1.9]));
      expect(cause).toEqual({ type: 'noRiseThroughLevel', level: 2 });
    },
  );
});

describe('level geometry', () => {
  it('gives baseline + 0.5', () => {
    const geometry = getMethodGeometry('baselinePlus05', createCyclingTest(TYPICAL_LACTATES));
    expect(geometry).toEqual({ type: 'level', level: 1.5 });
  });

  it('gives a level that is never reached', () => {
    const geometry = getMethodGeometry('obla4', createCyclingTest([1.0, 1.2, 2.0, 3.0]));
    expect(geometry).toEqual({ type: 'level', level: 4 });
  });
});
