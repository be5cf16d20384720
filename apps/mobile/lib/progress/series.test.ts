import { describe, expect, it } from 'vitest';
import type { StepTest, TestResults } from '@/db/schemas';
import { buildManualResult, deriveResults } from '@/state/results';
import { buildTest, TYPICAL_STEPS } from '../../../../test/builders';
import { buildHeartRateSeries, buildThresholdSeries, summarizeSeries } from './series';

function buildEntry(test: StepTest, overrides?: TestResults) {
  const [LT1, LT2] = deriveResults(test, overrides);
  return { test, results: { LT1, LT2 } };
}

function buildOverriddenEntry(test: StepTest, intensity: number) {
  return buildEntry(test, { LT2: buildManualResult(test, 'LT2', { intensity, heartRate: null }) });
}

const typicalEntry = buildEntry(buildTest({ lt2Method: 'obla4' }));
const entryWithoutLt2 = buildEntry(
  buildTest({ lt2Method: 'obla4', steps: TYPICAL_STEPS.slice(0, 5) }),
);

describe('buildThresholdSeries', () => {
  it('gives null for a threshold that was not reached', () => {
    const { samples } = buildThresholdSeries([typicalEntry, entryWithoutLt2], 'LT2');
    expect(samples).toMatchObject([{ text: '275 W', manual: false }, null]);
  });

  it('uses and marks an override', () => {
    const { samples } = buildThresholdSeries([buildOverriddenEntry(buildTest(), 260)], 'LT2');
    expect(samples).toMatchObject([{ value: 260, manual: true }]);
  });

  it('plots a pace as speed and labels it as pace', () => {
    const test = buildTest({ sport: 'running', unit: 'secPerKm', steps: [] });
    const { samples } = buildThresholdSeries([buildOverriddenEntry(test, 250)], 'LT2');
    expect(samples).toMatchObject([{ value: 4, text: '4:10 /km' }]);
  });
});

describe('buildHeartRateSeries', () => {
  it('gives the heart rate at LT2', () => {
    expect(buildHeartRateSeries([typicalEntry]).samples).toMatchObject([{ text: '170 bpm' }]);
  });

  it('gives null for a test without heart rates', () => {
    const steps = TYPICAL_STEPS.map((step) => ({ ...step, heartRate: null }));
    expect(buildHeartRateSeries([buildEntry(buildTest({ steps }))]).samples).toEqual([null]);
  });
});

describe('summarizeSeries', () => {
  const laterEntry = buildOverriddenEntry(buildTest({ date: '2024-08-01' }), 280);

  it.each([
    ['LT2: no values.', [entryWithoutLt2]],
    ['LT2: 275 W on 2024-05-12.', [typicalEntry, entryWithoutLt2]],
    ['LT2: from 275 W on 2024-05-12 to 280 W (manual) on 2024-08-01.', [typicalEntry, laterEntry]],
  ])('returns "%s"', (expected, entries) => {
    expect(summarizeSeries(buildThresholdSeries(entries, 'LT2'))).toBe(expected);
  });
});
