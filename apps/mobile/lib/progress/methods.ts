import { THRESHOLD_KINDS, type TestResults } from '@/db/schemas';
import { joinDetails } from '../format';
import { METHOD_LABELS } from '../labels';
import { isFound, listFoundThresholds } from '../thresholds';

/** Returns null when each plotted threshold comes from one method. An override is a method too. */
export function describeMixedMethods(testResults: readonly TestResults[]): string | null {
  const mixedKinds = THRESHOLD_KINDS.filter((kind) => {
    const thresholds = testResults.map((results) => results[kind]).filter(isFound);
    return new Set(thresholds.map(({ method }) => method)).size > 1;
  });
  if (mixedKinds.length === 0) return null;
  return `These tests used different methods for ${mixedKinds.join(' and ')}. That alone can look like progress.`;
}

/** "Baseline + 0.5 · OBLA 4", or undefined when neither threshold was found. */
export function summarizeMethods(results: TestResults): string | undefined {
  const labels = listFoundThresholds(results).map(({ method }) => METHOD_LABELS[method]);
  return labels.length > 0 ? joinDetails(labels) : undefined;
}
