import { assert, describe, expect, it } from 'vitest';
import { getMethodGeometry } from '../detection';
import {
  createCyclingTest,
  getFailureCause,
  requireThreshold,
  updateStep,
} from '../testing/readings';

/** Lactate is 1 up to `breakWatts`, and grows with the fourth power of effort after it. */
function createPowerLawTest(breakWatts: number) {
  const intensities = [150, 180, 210, 240, 270, 300];
  return createCyclingTest(intensities.map((watts) => Math.max(1, (watts / breakWatts) ** 4)));
}

describe('log-log', () => {
  it('finds a break between steps, and interpolates its lactate from the steps', () => {
    expect(requireThreshold('loglog', createPowerLawTest(200))).toEqual({
      intensity: expect.closeTo(200, 6),
      lactate: expect.closeTo(1.1437, 4),
      heartRate: expect.closeTo(136.667, 3),
    });
  });

  it('returns the exact values of a step that the break falls on', () => {
    const test = updateStep(createPowerLawTest(210), 1, { heartRate: null });
    expect(requireThreshold('loglog', test)).toEqual({
      intensity: 210,
      lactate: 1,
      heartRate: 140,
    });
  });

  it.each([
    ['falls, although less steeply than the first', [3.9, 1.9, 2.9, 1.9, 1.9, 1.9]],
    ['rises less steeply than the first', [0.5, 1.0, 1.4, 1.2, 1.6, 2.6]],
  ])('fails when the second segment %s', (_name, lactates) => {
    expect(getFailureCause('loglog', createCyclingTest(lactates))).toEqual({ type: 'noBend' });
  });

  it('gives two segments in linear space that meet at the break', () => {
    const geometry = getMethodGeometry('loglog', createPowerLawTest(200));
    assert(geometry?.type === 'segments');
    const breakPoint = { effort: expect.closeTo(200, 6), lactate: expect.closeTo(1, 6) };
    expect(geometry.segments.map((segment) => [segment[0], segment.at(-1)])).toEqual([
      [{ effort: 150, lactate: expect.closeTo(1, 6) }, breakPoint],
      [breakPoint, { effort: 300, lactate: expect.closeTo(5.0625, 6) }],
    ]);
  });
});
