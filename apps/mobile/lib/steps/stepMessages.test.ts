import { describe, expect, test } from 'vitest';
import { buildTest } from '../../../../test/builders';
import { describeTestStatus, findOrderWarning, listQuestionableSteps } from './stepMessages';

function buildLactateTest(lactates) {
  return buildTest({
    steps: lactates.map((lactate, index) => ({ intensity: 100 + 20 * index, lactate })),
  });
}

describe('findOrderWarning', () => {
  test('is silent for a harder step', () => {
    expect(findOrderWarning(buildLactateTest([1, 2]), 2, 121)).toBeUndefined();
  });

  test('says that a repeated intensity is averaged', () => {
    expect(findOrderWarning(buildLactateTest([1, 2]), 2, 120)).toBe(
      'Intensity does not rise from step 2. The two are averaged.',
    );
  });

  test('warns about a slower pace', () => {
    const paceTest = buildTest({ unit: 'secPerKm', steps: [{ intensity: 300, lactate: 1 }] });
    expect(findOrderWarning(paceTest, 1, 310)).toContain('does not rise');
  });

  test('ignores a left-out previous step', () => {
    const steps = [{ intensity: 900, lactate: 1, excluded: true }];
    expect(findOrderWarning(buildTest({ steps }), 1, 120)).toBeUndefined();
  });
});

test('a reading with several signs gets only the most specific message', () => {
  expect(listQuestionableSteps(buildLactateTest([1, 1.2, 20, 3.1]))).toMatchObject([
    { step: { index: 2 }, message: 'Lactate jumps to 20.0. Did you mean 2.0?' },
  ]);
});

describe('describeTestStatus', () => {
  test('counts the steps that Finish needs', () => {
    expect(describeTestStatus(buildLactateTest([1, 1, 1]), 1)).toBe('Finish needs 1 more step.');
  });

  test('says when no reading has reached 4.0', () => {
    expect(describeTestStatus(buildLactateTest([1, 1, 2, 3.9]), 0)).toContain(
      'No reading has reached 4.0',
    );
  });

  test('counts exactly 4.0 as reached', () => {
    expect(describeTestStatus(buildLactateTest([1, 1, 2, 4]), 0)).toContain(
      'Lactate has reached 4.0',
    );
  });

  test('states the step limit', () => {
    expect(describeTestStatus(buildLactateTest(Array(30).fill(1)), 0)).toContain(
      'at most 30 steps',
    );
  });
});
