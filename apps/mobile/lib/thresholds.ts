import { hasReachedObla, isLt1BelowLt2 } from '@millimole/physiology';
import {
  THRESHOLD_KINDS,
  type StepTest,
  type TestResults,
  type ThresholdResult,
} from '@/db/schemas';
import { formatIntensity, formatWattsPerKg } from './format';

/** A result that has an intensity, detected or manual. */
export type FoundThreshold = ThresholdResult & { intensity: number };

export function isFound(result: ThresholdResult | undefined): result is FoundThreshold {
  return result !== undefined && result.intensity !== null;
}

/** The results that exist, LT1 first. */
export function listResults(results: TestResults): ThresholdResult[] {
  return THRESHOLD_KINDS.flatMap((kind) => results[kind] ?? []);
}

export function listFoundThresholds(results: TestResults): FoundThreshold[] {
  return listResults(results).filter(isFound);
}

/** Returns true when both thresholds exist and LT1 is not the easier one. */
export function areThresholdsReversed(test: StepTest, { LT1, LT2 }: TestResults): boolean {
  return isFound(LT1) && isFound(LT2) && !isLt1BelowLt2(test.unit, LT1.intensity, LT2.intensity);
}

/** A test that stopped below 4.0 mmol/L tends to give a detected LT2 that is too low. */
export function mayUnderestimateLt2(test: StepTest, results: TestResults): boolean {
  return !hasReachedObla(test) && !results.LT2?.manual;
}

/** "LT1 210 W · LT2 265 W". */
export function summarizeThresholds(test: Pick<StepTest, 'unit'>, results: TestResults): string {
  return THRESHOLD_KINDS.map((kind) => {
    const result = results[kind];
    if (!isFound(result)) return `${kind} not found`;
    const summary = `${kind} ${formatIntensity(test.unit, result.intensity)}`;
    return result.manual ? `${summary} (manual)` : summary;
  }).join(' · ');
}

/** `intensity` as km/h or W/kg, or null when `test` calls for neither. */
export function formatAlternateIntensity(test: StepTest, intensity: number): string | null {
  if (test.enteredInKmh) return formatIntensity('kmh', intensity);
  if (test.unit !== 'watts' || test.massKg === null) return null;
  return formatWattsPerKg(intensity, test.massKg);
}
