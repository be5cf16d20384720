import { describe, expect, it } from 'vitest';
import { detectThreshold, getMethodGeometry, LT1_METHODS, LT2_METHODS } from './detection';
import {
  appendStep,
  createCyclingTest,
  createStep,
  getFailureCause,
  requireThreshold,
  TYPICAL_LACTATES,
  updateStep,
} from './testing/readings';
import type { TestReadings } from './types';

const METHODS = [...LT1_METHODS, ...LT2_METHODS];
const NONE = 'Threshold not reached within tested range';
const TYPICAL_TEST = createCyclingTest(TYPICAL_LACTATES);
const TYPICAL_ANSWERS = [214.3, 221.4, 235.7, 258.2, 237.8, 275.0];

/** Intensity to one decimal, or the error: baseline, log-log, 2.0, modified Dmax, Dmax, OBLA. */
function listAnswers(test: TestReadings): (number | string)[] {
  return METHODS.map((method) => {
    const result = detectThreshold(method, test);
    return 'error' in result ? result.error : Number(result.intensity.toFixed(1));
  });
}

describe('worked cases', () => {
  it.each([
    ['typical', TYPICAL_LACTATES, TYPICAL_ANSWERS],
    ['rise of 0.4', [1.0, 1.2, 1.6, 2.4, 4.0, 7.0], [202.5, 224.3, 225.0, 259.0, 241.1, 270.0]],
    ['on the level', [1.0, 1.5, 1.5, 2.4, 4.0, 7.0], [210.0, 225.5, 226.7, 243.8, 243.8, 270.0]],
    ['bad sample', [1.2, 4.0, 1.3, 2.0, 3.5, 6.0], [155.4, 243.0, 240.0, 258.3, 258.3, 276.0]],
    ['stopped early', [1.0, 1.1, 1.2, 1.6, 2.2, 3.0], [232.5, 218.6, 260.0, 270.3, 231.2, NONE]],
    ['straight', [1.0, 2.0, 3.0, 4.0, 5.0, 6.0], [165.0, NONE, 180.0, NONE, NONE, 240.0]],
    ['nearly straight', [1.0, 2.0, 2.9, 4.0, 5.0, 6.0], [165.0, NONE, 180.0, NONE, NONE, 240.0]],
    ['flat', [1.2, 1.2, 1.2, 1.2, 1.2, 1.2], [NONE, NONE, NONE, NONE, NONE, NONE]],
  ])('%s', (_name, lactates, expected) => {
    expect(listAnswers(createCyclingTest(lactates))).toEqual(expected);
  });

  it('early dip with a resting lactate', () => {
    const test = createCyclingTest([1.9, 1.2, 1.3, 2.0, 3.5, 6.0], 1.0);
    expect(listAnswers(test)).toEqual([218.6, 197.8, 240.0, 255.8, 228.6, 276.0]);
  });
});

describe('the demo test of the R package lactater', () => {
  const steps = [
    createStep(50, 0.98),
    createStep(75, 1.23),
    createStep(100, 1.88),
    createStep(125, 2.8),
    createStep(150, 4.21),
    createStep(175, 6.66),
    createStep(191, 8.64),
  ];

  it.each([
    ['dmax', 132],
    ['modDmax', 140],
  ] as const)('%s gives the published %d W', (method, expected) => {
    const threshold = requireThreshold(method, { unit: 'watts', restingLactate: null, steps });
    expect(Math.round(threshold.intensity)).toBe(expected);
  });
});

describe('too few points', () => {
  const shortTest = createCyclingTest([1.0, 2.0, 6.0]);

  it.each(METHODS)('fails %s', (method) => {
    expect(detectThreshold(method, shortTest)).toEqual({
      error: 'At least 4 steps needed',
      cause: { type: 'tooFewSteps', pointCount: 3 },
    });
  });

  it.each(METHODS)('gives %s no geometry', (method) => {
    expect(getMethodGeometry(method, createCyclingTest([]))).toBeNull();
  });

  it.each([
    ['a repeated intensity', createStep(210, 6.2)],
    ['an excluded step', { ...createStep(240, 9.0), excluded: true }],
  ])('does not count %s', (_name, step) => {
    const cause = getFailureCause('obla4', appendStep(shortTest, step));
    expect(cause).toEqual({ type: 'tooFewSteps', pointCount: 3 });
  });
});

describe('detectThreshold', () => {
  it('ignores an excluded step', () => {
    const test = appendStep(TYPICAL_TEST, { ...createStep(195, 9.0), excluded: true });
    expect(listAnswers(test)).toEqual(TYPICAL_ANSWERS);
  });

  it('treats two samples at one intensity as one point at their mean', () => {
    const test = appendStep(updateStep(TYPICAL_TEST, 3, { lactate: 1.8 }), createStep(240, 2.4));
    expect(listAnswers(test)).toEqual(TYPICAL_ANSWERS);
  });

  it.each(METHODS)('answers %s without heart rates', (method) => {
    const steps = TYPICAL_TEST.steps.map((step) => createStep(step.intensity, step.lactate));
    expect(detectThreshold(method, { ...TYPICAL_TEST, steps })).toEqual({
      ...requireThreshold(method, TYPICAL_TEST),
      heartRate: null,
    });
  });

  it('takes the heart rate of a step that the threshold falls on', () => {
    const steps = [
      createStep(150, 1.0),
      createStep(180, 1.4),
      createStep(210, 2.0, 147),
      createStep(240, 4.5),
    ];
    expect(requireThreshold('fixed2', { ...TYPICAL_TEST, steps }).heartRate).toBe(147);
  });
});

describe('a swimming test', () => {
  const test: TestReadings = {
    unit: 'secPer100m',
    restingLactate: null,
    steps: [
      createStep(190, 1.0, 120),
      createStep(176, 2.0, 135),
      createStep(100, 3.0, 150),
      createStep(80, 5.0, 170),
    ],
  };

  it('interpolates in speed', () => {
    // Halfway between 1 m/s and 1.25 m/s, which is not 90 s.
    expect(detectThreshold('obla4', test)).toEqual({
      intensity: expect.closeTo(88.889, 3),
      lactate: 4,
      heartRate: 160,
    });
  });

  it('returns the exact pace of a step that the threshold falls on', () => {
    // 100 / (100 / 176) is not 176 in floating point.
    expect(requireThreshold('fixed2', test).intensity).toBe(176);
  });
});
