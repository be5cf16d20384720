import { expect, test } from 'vitest';
import { buildTest, TYPICAL_STEPS } from '../../../../test/builders';
import { listQuestionableSteps } from './questionableSteps';

function listWithFourthStep(changes) {
  return listQuestionableSteps(
    buildTest({ steps: TYPICAL_STEPS.with(3, { ...TYPICAL_STEPS[3], ...changes }) }),
  );
}

test('a reading with several signs gets only the most specific message', () => {
  expect(listWithFourthStep({ lactate: 21 })).toMatchObject([
    { step: { index: 3 }, field: 'lactate', message: 'Lactate jumps to 21.0. Did you mean 2.1?' },
  ]);
});

test('a falling heart rate names both steps', () => {
  expect(listWithFourthStep({ heartRate: 56 })).toMatchObject([
    {
      step: { index: 2 },
      comparedStep: { index: 3 },
      field: 'heartRate',
      message: expect.stringContaining('falls from 144 to 56 in step 4'),
    },
  ]);
});
