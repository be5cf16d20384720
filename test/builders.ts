import {
  DEFAULT_SETTINGS,
  type AllRecords,
  type Athlete,
  type Settings,
  type Step,
  type StepDraft,
  type StepTest,
} from '@/db/schemas';
import { deriveResults } from '@/state/results';

export type StepFields = Pick<Step, 'intensity' | 'lactate'> & Partial<Step>;
export type TestFields = Partial<Omit<StepTest, 'steps'>> & { steps?: readonly StepFields[] };
export type RecordFields = Partial<Omit<AllRecords, 'settings'>> & { settings?: Partial<Settings> };

const TIMESTAMP = '2024-05-12T10:00:00.000Z';

/** A cycling test with LT1 at 214 W by baseline + 0.5, and LT2 at 275 W by OBLA 4. */
export const TYPICAL_STEPS: readonly StepFields[] = [
  { intensity: 150, heartRate: 120, lactate: 1.0 },
  { intensity: 180, heartRate: 132, lactate: 1.1 },
  { intensity: 210, heartRate: 144, lactate: 1.4 },
  { intensity: 240, heartRate: 156, lactate: 2.1 },
  { intensity: 270, heartRate: 168, lactate: 3.6 },
  { intensity: 300, heartRate: 180, lactate: 6.0 },
];

let idCount = 0;

/** Returns the next UUID of a deterministic sequence. */
export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildAthlete(fields: Partial<Athlete> = {}): Athlete {
  return {
    id: createId(),
    name: 'Athlete A',
    sport: 'cycling',
    massKg: null,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

/** Defaults to a complete cycling test with `TYPICAL_STEPS`. */
export function buildTest({
  id = createId(),
  steps = TYPICAL_STEPS,
  ...fields
}: TestFields = {}): StepTest {
  return {
    id,
    athleteId: createId(),
    date: '2024-05-12',
    sport: 'cycling',
    unit: 'watts',
    enteredInKmh: false,
    stepMinutes: 4,
    startIntensity: null,
    increment: null,
    restingLactate: null,
    massKg: null,
    notes: '',
    status: 'complete',
    lt1Method: DEFAULT_SETTINGS.defaultLt1Method,
    lt2Method: DEFAULT_SETTINGS.defaultLt2Method,
    updatedAt: TIMESTAMP,
    ...fields,
    steps: steps.map((step, index) => ({
      id: createId(),
      testId: id,
      index,
      heartRate: null,
      excluded: false,
      ...step,
    })),
  };
}

/** Defaults to a half-typed new step. */
export function buildStepDraft(fields: Pick<StepDraft, 'testId'> & Partial<StepDraft>): StepDraft {
  return {
    stepId: null,
    texts: { intensity: '330', heartRate: '188', lactate: '8.' },
    activeField: 'lactate',
    ...fields,
  };
}

/** By default the first athlete is active, and `results` are detected from `tests`. */
export function buildRecords({
  athletes = [],
  tests = [],
  results = tests.flatMap((test) => deriveResults(test)),
  stepDrafts = [],
  settings,
}: RecordFields = {}): AllRecords {
  const activeAthleteId = athletes[0]?.id ?? null;
  return {
    athletes,
    settings: { ...DEFAULT_SETTINGS, activeAthleteId, ...settings },
    tests,
    results,
    stepDrafts,
  };
}
