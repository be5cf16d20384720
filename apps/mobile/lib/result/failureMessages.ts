import type { FailureCause } from '@millimole/physiology';
import { formatCount, formatLactate, formatTenths } from '../format';

/** Says in one sentence why a method has no answer. */
export function describeFailureCause(cause: FailureCause): string {
  switch (cause.type) {
    case 'tooFewSteps':
      return `The test has ${formatCount(cause.pointCount, 'usable step')}.`;
    case 'peakBelowLevel':
      return `Lactate peaked at ${formatLactate(cause.peakLactate)} and never passed ${formatTenths(cause.level)}.`;
    case 'startAboveLevel':
      return `The first step, at ${formatLactate(cause.firstLactate)}, was already above ${formatTenths(cause.level)}.`;
    case 'lowRestingLactate':
      return `Resting lactate of ${formatTenths(cause.restingLactate)} sets the level at ${formatLactate(cause.level)}, below even the lowest step (${formatTenths(cause.lowestLactate)}).`;
    case 'noRiseThroughLevel':
      return `Lactate fell after the start and never rose through ${formatLactate(cause.level)} again.`;
    case 'flatCurve':
      return 'The curve does not bend: lactate stayed flat.';
    case 'straightCurve':
      return 'The curve does not bend: lactate rose in a straight line.';
    case 'noSharpRise':
      return 'Lactate never rose sharply from one step to the next.';
    case 'noNetRise':
      return `The last reading, ${formatLactate(cause.lastLactate)}, is not above the ${formatTenths(cause.startLactate)} where the line starts.`;
    case 'noBend':
      return 'The curve does not bend clearly upward.';
  }
}
