import { describe, expect, it } from 'vitest';
import { isLt1BelowLt2, toEffort, toIntensity } from './effort';

describe.each([
  ['watts', 250, 250],
  ['secPerKm', 250, 4],
  ['secPer100m', 80, 1.25],
] as const)('%s', (unit, intensity, effort) => {
  it('converts intensity to effort', () => {
    expect(toEffort(unit, intensity)).toBe(effort);
  });

  it('converts effort to intensity', () => {
    expect(toIntensity(unit, effort)).toBe(intensity);
  });
});

describe('isLt1BelowLt2', () => {
  it.each([
    ['watts', 210, 265, true],
    ['watts', 265, 265, false],
    ['watts', 270, 265, false],
    ['secPerKm', 300, 250, true],
    ['secPerKm', 250, 300, false],
    ['secPer100m', 110, 95, true],
  ] as const)('in %s, LT1 %d and LT2 %d give %s', (unit, lt1, lt2, expected) => {
    expect(isLt1BelowLt2(unit, lt1, lt2)).toBe(expected);
  });
});
