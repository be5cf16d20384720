import { describe, expect, it } from 'vitest';
import { buildCurve } from './curve';
import { createStep } from './testing/readings';

describe('buildCurve', () => {
  it('sorts a pace test from slowest to fastest', () => {
    const steps = [createStep(250, 3, 170), createStep(400, 1, 130)];
    expect(buildCurve({ unit: 'secPerKm', steps })).toEqual([
      { effort: 2.5, intensity: 400, lactate: 1, heartRate: 130 },
      { effort: 4, intensity: 250, lactate: 3, heartRate: 170 },
    ]);
  });

  it('averages steps that share an intensity, over the heart rates that they have', () => {
    const steps = [createStep(200, 1, 140), createStep(200, 2), createStep(200, 6, 145)];
    expect(buildCurve({ unit: 'watts', steps })).toEqual([
      { effort: 200, intensity: 200, lactate: 3, heartRate: 142.5 },
    ]);
  });

  it('omits excluded steps', () => {
    const steps = [createStep(200, 2), { ...createStep(200, 9, 150), excluded: true }];
    expect(buildCurve({ unit: 'watts', steps })).toEqual([
      { effort: 200, intensity: 200, lactate: 2, heartRate: null },
    ]);
  });

  it('is empty for no steps', () => {
    expect(buildCurve({ unit: 'watts', steps: [] })).toEqual([]);
  });
});
