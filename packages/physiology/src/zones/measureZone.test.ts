import { describe, expect, it } from 'vitest';
import { createCyclingTest, createStep } from '../testing/readings';
import { measureZone } from './measureZone';

// Tested from 150 W to 240 W.
const TEST = createCyclingTest([1, 2, 4, 8]);

describe('measureZone', () => {
  it('interpolates the readings at both ends', () => {
    expect(measureZone(TEST, { lowIntensity: 165, highIntensity: 225 })).toEqual({
      easier: { intensity: 165, lactate: 1.5, heartRate: 125 },
      harder: { intensity: 225, lactate: 6, heartRate: 145 },
    });
  });

  it.each([
    [null, 180, [150, 180]],
    [210, null, [210, 240]],
    [100, 300, [150, 240]],
  ])('limits a zone from %s to %s to the tested range', (lowIntensity, highIntensity, expected) => {
    const measurement = measureZone(TEST, { lowIntensity, highIntensity });
    expect([measurement?.easier.intensity, measurement?.harder.intensity]).toEqual(expected);
  });

  it.each([
    [null, 140],
    [null, 150],
    [240, 260],
    [250, null],
  ])('is null for an untested zone from %s to %s', (lowIntensity, highIntensity) => {
    expect(measureZone(TEST, { lowIntensity, highIntensity })).toBeNull();
  });

  it('takes the slower pace as the easier end', () => {
    const steps = [createStep(500, 1), createStep(200, 4)];
    const zone = { lowIntensity: 600, highIntensity: 250 };
    expect(measureZone({ unit: 'secPerKm', steps }, zone)).toEqual({
      easier: { intensity: 500, lactate: 1, heartRate: null },
      harder: { intensity: 250, lactate: 3, heartRate: null },
    });
  });

  it('is null for no steps', () => {
    const zone = { lowIntensity: null, highIntensity: 200 };
    expect(measureZone(createCyclingTest([]), zone)).toBeNull();
  });
});
