import { describe, expect, it } from 'vitest';
import { buildManualResult, deriveResults } from '@/state/results';
import { buildTest, TYPICAL_STEPS, type TestFields } from '../../../../test/builders';
import { describeMixedMethods, summarizeMethods } from './methods';

function detectResults(fields: TestFields = {}) {
  const [LT1, LT2] = deriveResults(buildTest(fields));
  return { LT1, LT2 };
}

const defaultResults = detectResults();
const resultsWithoutLt2 = detectResults({ lt2Method: 'obla4', steps: TYPICAL_STEPS.slice(0, 5) });

describe('describeMixedMethods', () => {
  it('returns null for equal methods', () => {
    expect(describeMixedMethods([defaultResults, detectResults()])).toBeNull();
  });

  it.each([
    [{ lt2Method: 'obla4' }, 'for LT2.'],
    [{ lt1Method: 'fixed2', lt2Method: 'obla4' }, 'for LT1 and LT2.'],
  ] as const)('names the thresholds that %j changes', (methods, expected) => {
    expect(describeMixedMethods([defaultResults, detectResults(methods)])).toContain(expected);
  });

  it('counts an override as another method', () => {
    const LT1 = buildManualResult(buildTest(), 'LT1', { intensity: 200, heartRate: null });
    expect(describeMixedMethods([defaultResults, { LT1 }])).toContain('for LT1.');
  });

  it('ignores a method that found no threshold', () => {
    expect(describeMixedMethods([defaultResults, resultsWithoutLt2])).toBeNull();
  });
});

describe('summarizeMethods', () => {
  it('lists the LT1 method first', () => {
    expect(summarizeMethods(defaultResults)).toBe('Baseline + 0.5 · Modified Dmax');
  });

  it('omits a method that found no threshold', () => {
    expect(summarizeMethods(resultsWithoutLt2)).toBe('Baseline + 0.5');
  });
});
