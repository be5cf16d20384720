import { findQuestionableReadings, isLt1BelowLt2 } from '@millimole/physiology';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { athleteSchema, settingsSchema, stepTestSchema, thresholdResultSchema } from '@/db/schemas';
import { isFound } from '@/lib/thresholds';
import { getEntryUnit } from '@/lib/units';
import { groupResultsByTest } from '@/state/results';
import { generateDemoRecords, generateSampleRecords } from './sampleData';

const today = new Date(2025, 9, 15, 12);

const recordsSchema = v.object({
  athletes: v.array(athleteSchema),
  tests: v.array(stepTestSchema),
  results: v.array(thresholdResultSchema),
  settings: settingsSchema,
});

describe.each([
  ['the demo', generateDemoRecords(today)],
  [
    '1 athlete with 250 tests',
    generateSampleRecords({ athleteCount: 1, testsPerAthlete: 250, today }),
  ],
  [
    '100 athletes with 25 tests',
    generateSampleRecords({ athleteCount: 100, testsPerAthlete: 25, today }),
  ],
])('records of %s', (_name, records) => {
  it('pass the storage schemas', () => {
    expect(v.safeParse(recordsSchema, records).issues).toBeUndefined();
  });

  it('have unique ids', () => {
    const steps = records.tests.flatMap((test) => test.steps);
    const ids = [...records.athletes, ...records.tests, ...steps].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('have LT1 below LT2 in every complete test', () => {
    const resultsByTest = groupResultsByTest(records.results);
    const invalidTests = records.tests.filter(({ id, status, unit }) => {
      const { LT1, LT2 } = resultsByTest[id] ?? {};
      const isOrdered =
        isFound(LT1) && isFound(LT2) && isLt1BelowLt2(unit, LT1.intensity, LT2.intensity);
      return status === 'complete' && !isOrdered;
    });
    expect(invalidTests).toEqual([]);
  });

  it('have no questionable reading', () => {
    expect(records.tests.flatMap((test) => findQuestionableReadings(test))).toEqual([]);
  });
});

describe('generateSampleRecords', () => {
  const options = { athleteCount: 3, testsPerAthlete: 5, today };

  it('gives each athlete the requested number of tests', () => {
    const { athletes, tests } = generateSampleRecords(options);
    const testCounts = athletes.map(
      ({ id }) => tests.filter(({ athleteId }) => athleteId === id).length,
    );
    expect(testCounts).toEqual([5, 5, 5]);
  });

  it('repeats its output for one seed', () => {
    expect(generateSampleRecords(options)).toEqual(generateSampleRecords(options));
  });

  it('gives other thresholds for another seed', () => {
    const listThresholds = (seed: number) =>
      generateSampleRecords({ ...options, seed }).results.map(({ intensity }) => intensity);
    expect(listThresholds(2)).not.toEqual(listThresholds(1));
  });
});

describe('generateDemoRecords', () => {
  const { athletes, tests, results } = generateDemoRecords(today);

  it('has a triathlete with three sports and a runner who tests in km/h', () => {
    const entryUnits = athletes.map(
      ({ id }) => new Set(tests.filter(({ athleteId }) => athleteId === id).map(getEntryUnit)),
    );
    expect(entryUnits).toEqual([new Set(['watts', 'secPerKm', 'secPer100m']), new Set(['kmh'])]);
  });

  it('has one draft, dated today', () => {
    expect(tests.filter(({ status }) => status === 'draft')).toMatchObject([
      { date: '2025-10-15' },
    ]);
  });

  it('has one override', () => {
    expect(results.filter(({ manual }) => manual)).toHaveLength(1);
  });
});
