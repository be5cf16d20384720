import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import type { StepTest } from '@/db/schemas';
import { useLog } from '@/state/LogProvider';
import { selectTest } from '@/state/selectors';
import { NotFound } from './NotFound';

/** Renders `children` with the test that the route's `testId` parameter names. */
export function TestRoute({ children }: { children: (test: StepTest) => ReactNode }) {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const test = useLog((log) => selectTest(log, testId));
  if (test) return <Fragment key={test.id}>{children(test)}</Fragment>;
  return (
    <NotFound title="Test not found" message="It was deleted, or it belongs to another athlete." />
  );
}
