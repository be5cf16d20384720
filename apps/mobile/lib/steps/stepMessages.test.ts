import { describe, expect, test } from 'vitest';
import { buildTest } from '../../../../test/builders';
import { describeTestStatus, findIntensityWarning } from './stepMessages';

function buildLactateTest(lactates) {
  return buildTest({
    steps: lactates.map((lactate, index) => ({ intensity: 100 + 20 * index, lactate })),
  });
}

describe('findIntensityWarning', () => {
  test('is silent for a harder step', () => {
    expect(findIntensityWarning(buildLactateTest([1, 2]), 2, 121)).toBeUndefined();
  });

  test('says that a repeated intensity is averaged', () => {
    expect(findIntensityWarning(buildLactateTest([1, 2]), 2, 120)).toBe(
      'Intensity does not rise from step 2. The two are averaged.',
    );
  });

  test('warns about a slower pace', () => {
    const paceTest = buildTest({ unit: 'secPerKm', steps: [{ intensity: 300, lactate: 1 }] });
    expect(findIntensityWarning(paceTest, 1, 310)).toContain('does not rise');
  });

  test('warns about an implausible jump', () => {
    expect(findIntensityWarning(buildLactateTest([1, 2]), 2, 1140)).toContain(
      'jumps far above step 2',
    );
  });

  test('ignores a left-out previous step', () => {
    const steps = [{ intensity: 900, lactate: 1, excluded: true }];
    expect(findIntensityWarning(buildTest({ steps }), 1, 120)).toBeUndefined();
  });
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
