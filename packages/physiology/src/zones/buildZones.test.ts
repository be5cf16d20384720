import { assert, describe, expect, it } from 'vitest';
import type { IntensityUnit } from '../effort';
import { buildZones } from './buildZones';

const LT1 = { intensity: 210, heartRate: 140 };
const LT2 = { intensity: 275, heartRate: 170 };

function requireZones(...parameters: Parameters<typeof buildZones>) {
  const zones = buildZones(...parameters);
  assert(Array.isArray(zones));
  return zones;
}

function createIntensityInput(unit: IntensityUnit, lt1: number, lt2: number) {
  return { unit, lt1: { ...LT1, intensity: lt1 }, lt2: { ...LT2, intensity: lt2 } };
}

function createHeartRateInput(lt1: number | null, lt2: number | null) {
  return {
    unit: 'watts',
    lt1: { ...LT1, heartRate: lt1 },
    lt2: { ...LT2, heartRate: lt2 },
  } as const;
}

/** Matches the upper bound of every zone: `bounds` to three decimals, then the open end. */
function matchUpperBounds(bounds: readonly (number | null)[]) {
  return [...bounds, null].map((bound) => (bound === null ? null : expect.closeTo(bound, 3)));
}

describe('labels', () => {
  it.each([
    ['three', ['Z1', 'Z2', 'Z3']],
    ['seven', ['A1', 'A2', 'A3', 'AT', 'VO2', 'LT', 'Sprint']],
    [
      'eight',
      [
        '1 Recovery',
        '2 Aerobic',
        '3 Tempo',
        '4 Sub-threshold',
        '5 Threshold',
        '6 VO2',
        '7 Anaerobic',
        '8 Sprint',
      ],
    ],
  ] as const)('names %s zones, easiest first', (system, expected) => {
    const zones = requireZones(system, { unit: 'watts', lt1: LT1, lt2: LT2 });
    expect(zones.map((zone) => zone.label)).toEqual(expected);
  });
});

describe('intensity bounds', () => {
  it.each([
    ['three', 'watts', 210, 275, [210, 275]],
    ['seven', 'watts', 210, 275, [192.5, 220, 247.5, 275, 294.25, 316.25]],
    ['eight', 'watts', 210, 275, [189, 210, 242.5, 266.75, 283.25, 308, 343.75]],
    ['three', 'secPerKm', 300, 250, [300, 250]],
    ['seven', 'secPerKm', 300, 250, [357.143, 312.5, 277.778, 250, 233.645, 217.391]],
    ['eight', 'secPerKm', 300, 250, [333.333, 300, 272.727, 257.732, 242.718, 223.214, 200]],
    ['three', 'secPer100m', 110, 95, [110, 95]],
    ['seven', 'secPer100m', 110, 95, [135.714, 118.75, 105.556, 95, 88.785, 82.609]],
    ['eight', 'secPer100m', 110, 95, [122.222, 110, 101.951, 97.938, 92.233, 84.821, 76]],
  ] as const)('gives %s zones in %s from %d and %d', (system, unit, lt1, lt2, expected) => {
    const zones = requireZones(system, createIntensityInput(unit, lt1, lt2));
    expect(zones.map((zone) => zone.highIntensity)).toEqual(matchUpperBounds(expected));
  });

  it.each([
    [285, [256.5, 285, 291, 291, 309, 336, 375]],
    [297, [267.3, 291, 291, 291, 309, 336, 375]],
  ])('caps eight zones from the top when LT1 is %d W and LT2 is 300 W', (lt1, expected) => {
    const zones = requireZones('eight', createIntensityInput('watts', lt1, 300));
    expect(zones.map((zone) => zone.highIntensity)).toEqual(matchUpperBounds(expected));
  });

  it('keeps a half watt exact, so that it rounds up', () => {
    const zones = requireZones('seven', createIntensityInput('watts', 140, 175));
    expect(zones[0]?.highIntensity).toBe(122.5);
  });
});

describe('heart-rate bounds', () => {
  it.each([
    ['three', 'both anchors', 140, 170, [140, 170]],
    ['seven', 'both anchors', 140, 170, [119, 136, 153, 170, 181.9, 195.5]],
    ['eight', 'both anchors', 140, 170, [126, 140, 155, 164.9, 175.1, 190.4, 212.5]],
    ['eight', 'close anchors', 168, 170, [151.2, 164.9, 164.9, 164.9, 175.1, 190.4, 212.5]],
    ['eight', 'a bound of 230', 140, 184, [126, 140, 162, 178.48, 189.52, 206.08, 230]],
    ['eight', 'a bound above 230', 140, 185, [126, 140, 162.5, 179.45, 190.55, 207.2, null]],
    ['eight', 'no rate at LT1', null, 170, [null, null, null, 164.9, 175.1, 190.4, 212.5]],
    ['eight', 'no rate at LT2', 140, null, [126, 140, null, null, null, null, null]],
    ['three', 'equal anchors', 170, 170, [null, null]],
    ['eight', 'reversed anchors', 175, 170, [null, null, null, null, null, null, null]],
    ['seven', 'reversed anchors', 175, 170, [119, 136, 153, 170, 181.9, 195.5]],
  ] as const)('gives %s zones with %s', (system, _name, lt1, lt2, expected) => {
    const zones = requireZones(system, createHeartRateInput(lt1, lt2));
    expect(zones.map((zone) => zone.highHr)).toEqual(matchUpperBounds(expected));
  });
});

describe.each(['three', 'eight'] as const)('thresholds that %s zones need', (system) => {
  it.each([
    ['no LT1', null, LT2, 'LT1 is missing'],
    ['no LT2', LT1, null, 'LT2 is missing'],
    ['no thresholds', null, null, 'LT1 and LT2 are missing'],
    ['equal thresholds', LT2, LT2, 'LT1 not below LT2'],
    ['reversed thresholds', LT2, LT1, 'LT1 not below LT2'],
  ])('fails with %s', (_name, lt1, lt2, error) => {
    expect(buildZones(system, { unit: 'watts', lt1, lt2 })).toEqual({ error });
  });

  it('fails when LT1 is the faster pace', () => {
    const input = createIntensityInput('secPerKm', 250, 300);
    expect(buildZones(system, input)).toEqual({ error: 'LT1 not below LT2' });
  });
});

describe('thresholds that seven zones need', () => {
  it.each([null, { intensity: 300, heartRate: 180 }])('ignores an LT1 of %j', (lt1) => {
    const expected = requireZones('seven', { unit: 'watts', lt1: LT1, lt2: LT2 });
    expect(buildZones('seven', { unit: 'watts', lt1, lt2: LT2 })).toEqual(expected);
  });

  it('reports only LT2 when both are missing', () => {
    const result = buildZones('seven', { unit: 'watts', lt1: null, lt2: null });
    expect(result).toEqual({ error: 'LT2 is missing' });
  });
});
