import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { StepTest, TestResults } from '@/db/schemas';
import { areThresholdsReversed } from '@/lib/thresholds';

/** Empty unless there is a manual value, a failure or a reversal, and different for each. */
function getOutcomeKey(test: StepTest, results: TestResults): string {
  const keys = Object.values(results)
    .filter(({ manual, error }) => manual || error !== null)
    .map(({ method, intensity }) => `${method}:${intensity}`);
  if (areThresholdsReversed(test, results)) keys.push('reversed');
  return keys.join();
}

/**
 * Overrides and methods are chosen at the bottom of Test result, but their outcome appears at the
 * top. Returns the ref of a scroll view that scrolls there when the outcome needs attention.
 */
export function useOutcomeScrolling(test: StepTest, results: TestResults) {
  const scrollViewRef = useRef<ScrollView>(null);
  const outcomeKey = getOutcomeKey(test, results);
  useFocusEffect(
    useCallback(() => {
      if (outcomeKey !== '') scrollViewRef.current?.scrollTo({ y: 0 });
    }, [outcomeKey]),
  );
  return scrollViewRef;
}
