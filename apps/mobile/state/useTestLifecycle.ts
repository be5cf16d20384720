import { useSelector } from '@xstate/react';
import { useMemo } from 'react';
import type { StepTest } from '@/db/schemas';
import { useLogActions } from './LogProvider';
import { restoreLifecycle } from './testLifecycle';

export interface TestLifecycle {
  isDraft: boolean;
  canFinish: boolean;
  missingStepCount: number;
  finishTest(): void;
  reopenTest(): void;
}

/** Events go through the log, which applies the same machine to the current record. */
export function useTestLifecycle(test: StepTest): TestLifecycle {
  const actions = useLogActions();
  const actor = useMemo(() => restoreLifecycle(test), [test]);
  const isDraft = useSelector(actor, (snapshot) => snapshot.matches('draft'));
  const canFinish = useSelector(actor, (snapshot) => snapshot.can({ type: 'finish' }));
  const missingStepCount = useSelector(actor, (snapshot) => snapshot.context.missingStepCount);
  return {
    isDraft,
    canFinish,
    missingStepCount,
    finishTest: () => actions.finishTest(test.id),
    reopenTest: () => actions.reopenTest(test.id),
  };
}
