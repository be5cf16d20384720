import { interpolateReading, ZONE_SYSTEMS } from '@millimole/physiology';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTest, TYPICAL_STEPS } from '../../../../test/builders';
import { describeZoneMeasurement } from './zoneMeasurement';
import { buildZoneTable } from './zoneTable';

const STEPS_WITHOUT_HEART_RATE = TYPICAL_STEPS.map((step) => ({ ...step, heartRate: null }));

/** `lt1` and `lt2` are [intensity, heartRate]. The default steps peak at 180 bpm. */
function buildTable(system, lt1, lt2, testFields) {
  const stepTest = buildTest(testFields);
  const [LT1, LT2] = [lt1, lt2].map(([intensity, heartRate = null], index) => ({
    kind: `LT${index + 1}`,
    intensity,
    heartRate,
    lactate: interpolateReading(stepTest, intensity)?.lactate ?? null,
  }));
  return buildZoneTable(system, stepTest, { LT1, LT2 });
}

function listHeartRateTexts({ rows }) {
  return rows.map((row) => row.heartRateRange.map((span) => span.text).join(''));
}

describe('intensity ranges', () => {
  test('open ends of power are worded', () => {
    expect(buildTable('three', [214.3], [258.2]).rows.map((row) => row.intensityRange)).toEqual([
      'below 214 W',
      '214–258 W',
      'above 258 W',
    ]);
  });

  test('a pace runs from slower to faster', () => {
    const { rows } = buildTable('three', [333], [270], { unit: 'secPerKm' });
    expect(rows.map((row) => row.intensityRange)).toEqual([
      'slower than 5:33 /km',
      '5:33–4:30 /km',
      'faster than 4:30 /km',
    ]);
  });

  test('a test entered in km/h shows speed too', () => {
    const { rows } = buildTable('three', [300], [240], { unit: 'secPerKm', enteredInKmh: true });
    expect(rows[1].speedRange).toBe('12.0–15.0 km/h');
  });

  test('an empty zone keeps its row and gives its reason', () => {
    expect(buildTable('eight', [240], [250]).rows[3]).toMatchObject({
      name: 'Sub-threshold',
      intensityRange: null,
      purpose: 'LT1 is too close to LT2 for a power range',
    });
  });

  test("as shown, each zone's end is the next one's start", () => {
    const watts = fc.double({ min: 20, max: 1000, noNaN: true });
    const ratio = fc.double({ min: 1.001, max: 2, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(...ZONE_SYSTEMS), watts, ratio, (system, lt1, lt2Ratio) => {
        const { rows } = buildTable(system, [lt1], [lt1 * lt2Ratio]);
        const bounds = rows.flatMap((row) => row.intensityRange?.match(/\d+/g) ?? []);
        const ends = bounds.filter((_, index) => index % 2 === 0);
        const starts = bounds.filter((_, index) => index % 2 === 1);
        expect(starts).toEqual(ends);
      }),
    );
  });
});

describe('heart-rate ranges', () => {
  test("bounds above the test's peak are starred", () => {
    expect(listHeartRateTexts(buildTable('eight', [200, 140], [260, 170])).slice(5)).toEqual([
      '175–190* bpm',
      '190*–213* bpm',
      'above 213* bpm',
    ]);
  });

  test('no bound above 230 is shown', () => {
    expect(listHeartRateTexts(buildTable('eight', [200, 160], [260, 190])).slice(6)).toEqual([
      'from 213* bpm',
      '',
    ]);
  });

  test.each([
    ['* Above the 180 bpm reached in this test: go by power.', 'seven', [200, 140], [260, 170]],
    [
      'This test has no heart rate at LT1: go by power where a range is missing.',
      'three',
      [200],
      [260, 170],
    ],
    [
      'No heart-rate ranges, because heart rate at LT1 is not below that at LT2: go by power.',
      'three',
      [200, 170],
      [260, 170],
    ],
    [
      'Heart rates at LT1 and LT2 are too close to give every zone a range: go by power there.',
      'eight',
      [200, 136],
      [260, 140],
    ],
  ])('note: %s', (note, system, lt1, lt2) => {
    expect(buildTable(system, lt1, lt2).notes).toEqual([note]);
  });

  test('the 7-zone notes ignore a missing heart rate at LT1', () => {
    expect(buildTable('seven', [200], [320, 205]).notes).toEqual([
      '* Above the 180 bpm reached in this test: go by power.',
    ]);
  });

  test('a heart rate typed inside the tested range counts towards the peak', () => {
    const steps = STEPS_WITHOUT_HEART_RATE.with(0, TYPICAL_STEPS[0]);
    expect(listHeartRateTexts(buildTable('three', [200, 140], [260, 165], { steps }))[1]).toBe(
      '140–165 bpm',
    );
  });

  test('a test without heart rates says so', () => {
    expect(buildTable('eight', [200], [260], { steps: STEPS_WITHOUT_HEART_RATE }).notes).toEqual([
      'No heart rates were recorded in this test: go by power.',
    ]);
  });

  test('without step heart rates, bounds above the typed one are starred', () => {
    const table = buildTable('seven', [200], [260, 170], { steps: STEPS_WITHOUT_HEART_RATE });
    expect(listHeartRateTexts(table)[4]).toBe('170–182* bpm');
  });
});

describe('what the test measured in a zone', () => {
  test('covers only the tested part', () => {
    expect(
      describeZoneMeasurement(buildTest(), { lowIntensity: null, highIntensity: 210 }),
    ).toEqual({
      intensity: '150–210 W',
      lactate: '1.0–1.4 mmol/L',
      heartRate: '120–144 bpm',
    });
  });

  test('is null for a zone beyond the test', () => {
    expect(
      describeZoneMeasurement(buildTest(), { lowIntensity: 323, highIntensity: null }),
    ).toBeNull();
  });
});
