import {
  detectThreshold,
  LT1_METHODS,
  LT2_METHODS,
  type DetectionFailure,
  type Threshold,
  type ThresholdMethod,
} from '@millimole/physiology';
import type { StepTest, ThresholdKind } from '@/db/schemas';

export const METHOD_DESCRIPTIONS: Record<ThresholdMethod, string> = {
  baselinePlus05: 'Where lactate first climbs 0.5 above baseline.',
  loglog: 'Where the curve breaks upward on log scales.',
  fixed2: 'Where lactate reaches 2.0 mmol/L.',
  modDmax: 'The deepest bend after lactate starts to climb.',
  dmax: 'The deepest bend of the whole curve.',
  obla4: 'Where lactate reaches 4.0 mmol/L.',
};

export interface MethodOption {
  method: ThresholdMethod;
  outcome: Threshold | DetectionFailure;
}

/** What each method of `kind` gives for `test`. */
export function listMethodOptions(test: StepTest, kind: ThresholdKind): MethodOption[] {
  const methods: readonly ThresholdMethod[] = kind === 'LT1' ? LT1_METHODS : LT2_METHODS;
  return methods.map((method) => ({ method, outcome: detectThreshold(method, test) }));
}
