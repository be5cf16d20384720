import { describe, expect, it } from 'vitest';
import { findQuestionableReadings, type ReadingSign } from './questionableReadings';
import {
  appendStep,
  createCyclingTest,
  createStep,
  TYPICAL_LACTATES,
  updateStep,
} from './testing/readings';
import type { TestReadings } from './types';

const BAD_SAMPLE_TEST = createCyclingTest([1.2, 4.0, 1.3, 2.0, 3.5, 6.0]);

function listMarkedIndexes(sign: ReadingSign, test: TestReadings): number[] {
  return findQuestionableReadings(test)
    .filter((reading) => reading.sign === sign)
    .map((reading) => reading.stepIndex);
}

describe('lactateAboveNext', () => {
  it.each([
    ['marks a drop of exactly 1.0', [2.3, 1.3], [0]],
    ['accepts a drop of 0.9', [2.2, 1.3], []],
    ['compares with the next step only', [2.4, 1.8, 1.2], []],
  ])('%s', (_name, lactates, expected) => {
    expect(listMarkedIndexes('lactateAboveNext', createCyclingTest(lactates))).toEqual(expected);
  });

  it('takes the next step by effort, and reports the index of entry', () => {
    const steps = [createStep(300, 1.0), createStep(280, 1.5), createStep(360, 2.5)];
    const test: TestReadings = { unit: 'secPerKm', restingLactate: null, steps };
    expect(listMarkedIndexes('lactateAboveNext', test)).toEqual([2]);
  });
});

describe('missedDecimalPoint', () => {
  it.each([
    ['marks 10 at exactly five times the reading before', [2.0, 10.0], [1]],
    ['accepts a reading under 10', [1.0, 9.9], []],
    ['accepts less than five times the reading before', [2.1, 10.4], []],
    ['accepts a first reading with nothing before it', [12.0], []],
  ])('%s', (_name, lactates, expected) => {
    expect(listMarkedIndexes('missedDecimalPoint', createCyclingTest(lactates))).toEqual(expected);
  });

  it('compares only the first step with resting lactate', () => {
    const test = createCyclingTest([12.0, 6.0, 11.0], 1.0);
    expect(listMarkedIndexes('missedDecimalPoint', test)).toEqual([0]);
  });

  it('compares a second sample with the first at its intensity', () => {
    const test = appendStep(createCyclingTest([1.2]), createStep(150, 12.0));
    expect(listMarkedIndexes('missedDecimalPoint', test)).toEqual([1]);
  });
});

describe('earlyLactateSpike', () => {
  it.each([
    ['marks a rise above the level that returns to it', [1.0, 1.6, 1.5, 3.0], [1]],
    ['marks only the reading that crosses the level', [1.0, 1.7, 1.8, 1.4], [1]],
    ['accepts a reading exactly on the level', [1.0, 1.5, 1.2, 3.0], []],
    ['accepts an opening step above the level', [1.9, 1.2, 1.3, 2.0], []],
  ])('%s', (_name, lactates, expected) => {
    expect(listMarkedIndexes('earlyLactateSpike', createCyclingTest(lactates))).toEqual(expected);
  });

  it('takes resting lactate as the baseline', () => {
    const test = createCyclingTest([1.2, 1.4, 1.3, 3.0], 0.8);
    expect(listMarkedIndexes('earlyLactateSpike', test)).toEqual([1]);
  });

  it('marks a sample whose repeat is back under the level', () => {
    const test = appendStep(createCyclingTest([1.0, 2.5]), createStep(180, 1.1));
    expect(listMarkedIndexes('earlyLactateSpike', test)).toEqual([1]);
  });
});

describe('heartRateAboveNext', () => {
  it.each([
    ['marks a drop of exactly 10', 150, [1]],
    ['accepts a drop of 9', 149, []],
    ['accepts a missing heart rate', null, []],
  ])('%s', (_name, heartRate, expected) => {
    const test = updateStep(createCyclingTest(TYPICAL_LACTATES), 1, { heartRate });
    expect(listMarkedIndexes('heartRateAboveNext', test)).toEqual(expected);
  });
});

describe('findQuestionableReadings', () => {
  it.each([
    ['a typical test', TYPICAL_LACTATES],
    ['an empty test', []],
  ])('finds nothing in %s', (_name, lactates) => {
    expect(findQuestionableReadings(createCyclingTest(lactates))).toEqual([]);
  });

  it('lists every sign of a step, the most specific first', () => {
    expect(findQuestionableReadings(createCyclingTest([1.0, 11.0, 1.4]))).toEqual([
      { stepIndex: 1, sign: 'missedDecimalPoint' },
      { stepIndex: 1, sign: 'lactateAboveNext' },
      { stepIndex: 1, sign: 'earlyLactateSpike' },
    ]);
  });

  it('keeps a bad sample marked after a good repeat, and does not mark the repeat', () => {
    expect(findQuestionableReadings(appendStep(BAD_SAMPLE_TEST, createStep(180, 1.2)))).toEqual([
      { stepIndex: 1, sign: 'lactateAboveNext' },
      { stepIndex: 1, sign: 'earlyLactateSpike' },
    ]);
  });

  it('does not mark an excluded step', () => {
    const test = updateStep(BAD_SAMPLE_TEST, 1, { excluded: true });
    expect(findQuestionableReadings(test)).toEqual([]);
  });

  it('counts excluded steps in stepIndex', () => {
    const test = updateStep(BAD_SAMPLE_TEST, 0, { excluded: true });
    expect(listMarkedIndexes('lactateAboveNext', test)).toEqual([1]);
  });
});
