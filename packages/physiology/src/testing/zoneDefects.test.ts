import { describe, expect, it } from 'vitest';
import type { Zone } from '../zones/buildZones';
import { findZoneDefects } from './zoneDefects';

describe('findZoneDefects', () => {
  it.each([
    ['intensity is not contiguous', { lowIntensity: 201 }],
    ['intensity is not ordered', { highIntensity: 190 }],
    ['intensity has a null inner bound', { highIntensity: null }],
    ['heart rate is not finite and positive', { highHr: NaN }],
  ])('reports that %s', (expected, changes) => {
    const zones: Zone[] = [
      { label: 'Z1', lowIntensity: null, highIntensity: 200, lowHr: null, highHr: 140 },
      { label: 'Z2', lowIntensity: 200, highIntensity: 260, lowHr: 140, highHr: 170, ...changes },
      { label: 'Z3', lowIntensity: 260, highIntensity: null, lowHr: 170, highHr: null },
    ];
    expect(findZoneDefects('watts', zones)).toContain(expected);
  });
});
