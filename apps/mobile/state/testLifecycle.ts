import { buildCurve, MIN_POINT_COUNT } from '@millimole/physiology';
import { createActor, setup } from 'xstate';
import type { StepTest } from '@/db/schemas';

export type LifecycleEvent = { type: 'finish' } | { type: 'reopen' };

const testLifecycle = setup({
  types: { context: {} as { missingStepCount: number }, events: {} as LifecycleEvent },
  guards: { hasEnoughSteps: ({ context }) => context.missingStepCount === 0 },
}).createMachine({
  id: 'testLifecycle',
  context: { missingStepCount: MIN_POINT_COUNT },
  initial: 'draft',
  states: {
    draft: { on: { finish: { target: 'complete', guard: 'hasEnoughSteps' } } },
    complete: { on: { reopen: { target: 'draft' } } },
  },
});

/** Returns an unstarted actor in the stored status of `test`, which is the source of truth. */
export function restoreLifecycle(test: StepTest) {
  const missingStepCount = Math.max(MIN_POINT_COUNT - buildCurve(test).length, 0);
  const snapshot = testLifecycle.resolveState({
    value: test.status,
    context: { missingStepCount },
  });
  return createActor(testLifecycle, { snapshot });
}

/** Returns `test.status` if the machine does not accept `event`. */
export function getNextStatus(test: StepTest, event: LifecycleEvent): StepTest['status'] {
  const actor = restoreLifecycle(test).start();
  actor.send(event);
  return actor.getSnapshot().value;
}
