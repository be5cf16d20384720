import { detectThreshold, type ThresholdMethod } from '../detection';
import type { FailureCause, StepReading, TestReadings, Threshold } from '../types';

export const TYPICAL_LACTATES = [1.0, 1.1, 1.4, 2.1, 3.6, 6.0];

export function createStep(
  intensity: number,
  lactate: number,
  heartRate: number | null = null,
): StepReading {
  return { intensity, lactate, heartRate };
}

/** Steps at 150, 180, 210… W, with heart rates of 120, 130, 140… bpm. */
export function createCyclingTest(
  lactates: readonly number[],
  restingLactate: number | null = null,
): TestReadings {
  const steps = lactates.map((lactate, index) =>
    createStep(150 + 30 * index, lactate, 120 + 10 * index),
  );
  return { unit: 'watts', restingLactate, steps };
}

export function updateStep(
  test: TestReadings,
  stepIndex: number,
  changes: Partial<StepReading>,
): TestReadings {
  const steps = test.steps.map((step, index) =>
    index === stepIndex ? { ...step, ...changes } : step,
  );
  return { ...test, steps };
}

export function appendStep(test: TestReadings, step: StepReading): TestReadings {
  return { ...test, steps: [...test.steps, step] };
}

export function requireThreshold(method: ThresholdMethod, test: TestReadings): Threshold {
  const result = detectThreshold(method, test);
  if ('error' in result) throw new Error(`Method ${method} failed with cause ${result.cause.type}`);
  return result;
}

export function getFailureCause(method: ThresholdMethod, test: TestReadings): FailureCause | null {
  const result = detectThreshold(method, test);
  return 'error' in result ? result.cause : null;
}
