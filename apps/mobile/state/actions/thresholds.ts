import { LT1_METHODS, type Lt1Method, type ThresholdMethod } from '@millimole/physiology';
import * as v from 'valibot';
import { thresholdResultSchema } from '@/db/schemas';
import { INTENSITIES, isInRange } from '@/lib/limits';
import { buildManualResult, deriveResults } from '../results';
import { selectTestResults } from '../selectors';
import type { ActionContext, ThresholdActions } from '../types';
import { replaceResults, replaceTest, updateWithTest } from '../updates';

function isLt1Method(method: ThresholdMethod): method is Lt1Method {
  return LT1_METHODS.some((lt1Method) => lt1Method === method);
}

export function createThresholdActions({ store, getTimestamp }: ActionContext): ThresholdActions {
  return {
    chooseMethod: (testId, method) =>
      updateWithTest(store, testId, (state, test) => {
        const { LT1, LT2 } = selectTestResults(state, testId);
        const updatedAt = getTimestamp();
        return isLt1Method(method)
          ? replaceTest(state, { ...test, lt1Method: method, updatedAt }, { LT2 })
          : replaceTest(state, { ...test, lt2Method: method, updatedAt }, { LT1 });
      }),

    setOverride: (testId, kind, override) =>
      updateWithTest(store, testId, (state, test) => {
        if (!isInRange(INTENSITIES[test.unit], override.intensity)) {
          throw new RangeError(`override.intensity is outside the range of unit ${test.unit}`);
        }
        const previousResults = selectTestResults(state, testId);
        const result = { ...previousResults[kind], ...buildManualResult(test, kind, override) };
        v.assert(thresholdResultSchema, result);
        const results = deriveResults(test, { ...previousResults, [kind]: result });
        return replaceResults(state, testId, results);
      }),
  };
}
