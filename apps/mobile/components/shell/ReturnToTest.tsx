import { useEffect } from 'react';
import { returnToTest } from './navigation';

/** Closes a screen that does not apply to the test as it now is. */
export function ReturnToTest({ testId }: { testId: string }) {
  useEffect(() => returnToTest(testId), [testId]);
  return null;
}
