import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { isLt1BelowLt2 } from '../effort';
import { findZoneDefects } from '../testing/zoneDefects';
import { buildZones } from './buildZones';
import { ZONE_SYSTEMS } from './systems';

function createDecimalArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

describe.each([
  ['watts', 20, 2000],
  ['secPerKm', 120, 720],
  ['secPer100m', 50, 210],
] as const)('any LT1 below LT2 in %s', (unit, min, max) => {
  const anchors = fc.record({
    intensity: createDecimalArbitrary(min, max),
    heartRate: fc.option(createDecimalArbitrary(40, 230)),
  });
  const inputs = fc
    .record({ unit: fc.constant(unit), lt1: anchors, lt2: anchors })
    .filter(({ lt1, lt2 }) => isLt1BelowLt2(unit, lt1.intensity, lt2.intensity));

  it.each(ZONE_SYSTEMS)('gives %s ordered, contiguous and finite zones', (system) => {
    fc.assert(
      fc.property(inputs, (input) => {
        const zones = buildZones(system, input);
        assert(Array.isArray(zones));
        expect(findZoneDefects(unit, zones)).toEqual([]);
      }),
    );
  });

  it('bounds Z2 by exactly LT1 and LT2', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        expect(buildZones('three', input)).toContainEqual({
          label: 'Z2',
          lowIntensity: input.lt1.intensity,
          highIntensity: input.lt2.intensity,
          lowHr: expect.toBeOneOf([input.lt1.heartRate, null]),
          highHr: expect.toBeOneOf([input.lt2.heartRate, null]),
        });
      }),
    );
  });
});
