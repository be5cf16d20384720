import { findQuestionableReadings, toEffort, type ReadingSign } from '@millimole/physiology';
import sortBy from 'lodash/sortBy';
import type { Step, StepTest } from '@/db/schemas';
import { formatTenths } from '../format';
import type { FieldName } from '../keypad/fields';

export interface QuestionableStep {
  step: Step;
  message: string;
  /** The field in which the editor opens. */
  field: FieldName;
  /** The harder step to which heart rate falls. Either of the two may be the mistyped one. */
  comparedStep: Step | undefined;
}

type LactateSign = Exclude<ReadingSign, 'heartRateAboveNext'>;

const LACTATE_MESSAGES: Record<LactateSign, (step: Step) => string> = {
  missedDecimalPoint: ({ lactate }) =>
    `Lactate jumps to ${formatTenths(lactate)}. Did you mean ${formatTenths(lactate / 10)}?`,
  lactateAboveNext: () =>
    'Lactate is well above the next harder step. Sweat on the sample, or a typing error?',
  earlyLactateSpike: () => 'Lactate rises here, then falls back. A bad sample sets LT1 too low.',
};

/** Among the included steps at the next harder intensity, the one with the lowest heart rate. */
function findComparedStep({ unit, steps }: StepTest, step: Step): Step | undefined {
  const getEffort = ({ intensity }: Step) => toEffort(unit, intensity);
  const harderSteps = steps.filter(
    (other) => !other.excluded && getEffort(other) > getEffort(step),
  );
  return sortBy(harderSteps, getEffort, 'heartRate')[0];
}

export function listQuestionableSteps(test: StepTest): QuestionableStep[] {
  const readings = findQuestionableReadings(test);
  return test.steps.flatMap((step) => {
    const signs = readings
      .filter(({ stepIndex }) => stepIndex === step.index)
      .map(({ sign }) => sign);
    if (signs.length === 0) return [];
    // One bad sample can show several signs. The first is the most specific.
    const lactateSign = signs.find((sign) => sign !== 'heartRateAboveNext');
    const comparedStep = signs.includes('heartRateAboveNext')
      ? findComparedStep(test, step)
      : undefined;
    const messages = [
      lactateSign && LACTATE_MESSAGES[lactateSign](step),
      comparedStep &&
        `Heart rate falls from ${step.heartRate} to ${comparedStep.heartRate} in step ${comparedStep.index + 1}. Is a heart rate or intensity mistyped?`,
    ];
    return {
      step,
      message: messages.filter(Boolean).join(' '),
      field: lactateSign ? 'lactate' : 'heartRate',
      comparedStep,
    };
  });
}
