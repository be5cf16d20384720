import { expect, it } from 'vitest';
import { buildTest, TYPICAL_STEPS } from '../../../test/builders';
import { getNextStatus, restoreLifecycle } from './testLifecycle';

const THREE_STEPS = TYPICAL_STEPS.slice(0, 3);

it.each([
  [0, 4],
  [3, 1],
  [4, 0],
  [6, 0],
])('counts a draft of %i steps as missing %i', (stepCount, expected) => {
  const test = buildTest({ status: 'draft', steps: TYPICAL_STEPS.slice(0, stepCount) });
  expect(restoreLifecycle(test).getSnapshot().context.missingStepCount).toBe(expected);
});

it('finishes a draft with four steps', () => {
  const test = buildTest({ status: 'draft', steps: TYPICAL_STEPS.slice(0, 4) });
  expect(getNextStatus(test, { type: 'finish' })).toBe('complete');
});

it.each([
  ['is missing', THREE_STEPS],
  ['is excluded', [...THREE_STEPS, { intensity: 240, lactate: 2.1, excluded: true }]],
  ['repeats an intensity', [...THREE_STEPS, { intensity: 210, lactate: 1.5 }]],
])('does not finish a draft whose fourth step %s', (_defect, steps) => {
  expect(getNextStatus(buildTest({ status: 'draft', steps }), { type: 'finish' })).toBe('draft');
});

it('does not accept finish for a complete test', () => {
  expect(restoreLifecycle(buildTest()).getSnapshot().can({ type: 'finish' })).toBe(false);
});

it('reopens a complete test', () => {
  expect(getNextStatus(buildTest(), { type: 'reopen' })).toBe('draft');
});
