import { TestResult } from '@/components/result/TestResult';
import { TestRoute } from '@/components/shell/TestRoute';
import { StepEntry } from '@/components/steps/StepEntry';
import type { StepTest } from '@/db/schemas';
import { useTestLifecycle } from '@/state/useTestLifecycle';

function TestScreen({ test }: { test: StepTest }) {
  const { isDraft, reopenTest, ...draftLifecycle } = useTestLifecycle(test);
  return isDraft ? (
    <StepEntry test={test} {...draftLifecycle} />
  ) : (
    <TestResult test={test} reopenTest={reopenTest} />
  );
}

export default function TestIndexRoute() {
  return <TestRoute>{(test) => <TestScreen test={test} />}</TestRoute>;
}
