import type { StepTest } from '@/db/schemas';
import {
  buildAthlete,
  buildTest,
  TYPICAL_STEPS,
  type StepFields,
  type TestFields,
} from '../../builders';

export const ATHLETE_A = buildAthlete({ name: 'Athlete A' });
export const ATHLETE_B = buildAthlete({ name: 'Athlete B' });

/** Steps from 150 W and 120 bpm, rising by 30 W and 12 bpm. */
export function buildPowerSteps(lactates: readonly number[]): StepFields[] {
  return lactates.map((lactate, index) => ({
    intensity: 150 + 30 * index,
    heartRate: 120 + 12 * index,
    lactate,
  }));
}

/** Five steps. Baseline + 0.5 falls exactly on index 1, and OBLA 4 exactly on index 3. */
export function buildPaceSteps(getSeconds: (index: number) => number): StepFields[] {
  return [1.0, 1.5, 2.4, 4.0, 7.0].map((lactate, index) => ({
    intensity: getSeconds(index),
    heartRate: 125 + 15 * index,
    lactate,
  }));
}

/** By default LT1 is 214 W at 146 bpm, and LT2 is 258 W at 163 bpm. */
export function buildCyclingTest(fields: TestFields = {}): StepTest {
  return buildTest({ athleteId: ATHLETE_A.id, ...fields });
}

/** A cycling draft with the first `stepCount` of `TYPICAL_STEPS`. */
export function buildDraft(stepCount: number, fields: TestFields = {}): StepTest {
  return buildCyclingTest({
    status: 'draft',
    startIntensity: 150,
    increment: 30,
    steps: TYPICAL_STEPS.slice(0, stepCount),
    ...fields,
  });
}

/** Lactate peaks at 3.0, so OBLA 4 finds no LT2. LT1 is 232.5 W. */
export function buildStoppedEarlyTest(fields: TestFields = {}): StepTest {
  const steps = buildPowerSteps([1.0, 1.1, 1.2, 1.6, 2.2, 3.0]);
  return buildCyclingTest({ lt2Method: 'obla4', steps, ...fields });
}

/** LT1 is 260 W and LT2 is 231 W. */
export function buildReversedTest(): StepTest {
  return buildStoppedEarlyTest({ lt1Method: 'fixed2', lt2Method: 'dmax' });
}

/** By default LT1 is 5:30 /km at 140 bpm, and LT2 is 4:30 /km at 170 bpm. */
export function buildRunningTest(fields: TestFields = {}): StepTest {
  return buildTest({
    athleteId: ATHLETE_A.id,
    sport: 'running',
    unit: 'secPerKm',
    lt2Method: 'obla4',
    steps: buildPaceSteps((index) => 360 - 30 * index),
    ...fields,
  });
}

/** Entered in km/h. LT1 is 12.0 km/h (5:00 /km), and LT2 is 15.0 km/h (4:00 /km). */
export function buildTreadmillTest(fields: TestFields = {}): StepTest {
  const steps = buildPaceSteps((index) => 3600 / (10.5 + 1.5 * index));
  return buildRunningTest({ enteredInKmh: true, steps, ...fields });
}

/** LT1 is 1:50 /100 m, and LT2 is 1:30 /100 m. */
export function buildSwimmingTest(fields: TestFields = {}): StepTest {
  const steps = buildPaceSteps((index) => 120 - 10 * index);
  return buildRunningTest({ sport: 'swimming', unit: 'secPer100m', steps, ...fields });
}

/** From LT1 5:30 and LT2 4:30 /km on 2024-03-01 to 5:10 and 4:10 /km on 2024-05-12. */
export function buildRunningSeason(): StepTest[] {
  return [
    buildRunningTest({ date: '2024-03-01' }),
    buildRunningTest({ date: '2024-05-12', steps: buildPaceSteps((index) => 340 - 30 * index) }),
  ];
}
