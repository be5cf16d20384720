import { describe, expect, it } from 'vitest';
import { interpolateReading } from './interpolation';
import { createCyclingTest, createStep, TYPICAL_LACTATES, updateStep } from './testing/readings';

const TYPICAL_TEST = createCyclingTest(TYPICAL_LACTATES);

describe('interpolateReading', () => {
  it('interpolates between the neighbouring steps', () => {
    expect(interpolateReading(TYPICAL_TEST, 255)).toEqual({
      lactate: expect.closeTo(2.85, 9),
      heartRate: 155,
    });
  });

  it('interpolates a pace in speed, not in seconds', () => {
    // 4 m/s is two thirds of the way from 2 m/s to 5 m/s.
    const steps = [createStep(500, 1, 120), createStep(200, 4, 180)];
    expect(interpolateReading({ unit: 'secPerKm', steps }, 250)).toEqual({
      lactate: 3,
      heartRate: 160,
    });
  });

  it.each([
    [150, { lactate: 1, heartRate: 120 }],
    [300, { lactate: 6, heartRate: 170 }],
  ])('includes the end of the tested range at %d W', (intensity, expected) => {
    expect(interpolateReading(TYPICAL_TEST, intensity)).toEqual(expected);
  });

  it.each([149, 301])('does not extrapolate to %d W', (intensity) => {
    expect(interpolateReading(TYPICAL_TEST, intensity)).toBeNull();
  });

  it.each([3, 4])('has no heart rate when the neighbour at index %d lacks one', (stepIndex) => {
    const test = updateStep(TYPICAL_TEST, stepIndex, { heartRate: null });
    expect(interpolateReading(test, 255)?.heartRate).toBeNull();
  });

  it('is null for no steps', () => {
    expect(interpolateReading({ unit: 'watts', steps: [] }, 200)).toBeNull();
  });
});
