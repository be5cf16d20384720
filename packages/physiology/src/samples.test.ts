import { describe, expect, it } from 'vitest';
import { findPeakHeartRate, hasReachedObla } from './samples';
import { createCyclingTest, createStep, updateStep } from './testing/readings';

describe('hasReachedObla', () => {
  it.each([
    [3.9, false],
    [4.0, true],
  ])('for a peak of %d is %s', (peakLactate, expected) => {
    expect(hasReachedObla(createCyclingTest([1.0, peakLactate]))).toBe(expected);
  });

  it('ignores excluded steps', () => {
    const test = updateStep(createCyclingTest([1.0, 5.0]), 1, { excluded: true });
    expect(hasReachedObla(test)).toBe(false);
  });
});

describe('findPeakHeartRate', () => {
  it('takes the highest single reading', () => {
    const steps = [createStep(200, 2, 171), createStep(200, 2, 165), createStep(230, 3)];
    expect(findPeakHeartRate({ steps })).toBe(171);
  });

  it('ignores excluded steps', () => {
    const test = updateStep(createCyclingTest([1, 2, 3]), 2, { excluded: true });
    expect(findPeakHeartRate(test)).toBe(130);
  });

  it('is null without heart rates', () => {
    expect(findPeakHeartRate({ steps: [createStep(200, 2)] })).toBeNull();
  });
});
