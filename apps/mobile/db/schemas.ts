import { INTENSITY_UNITS, LT1_METHODS, LT2_METHODS, ZONE_SYSTEMS } from '@millimole/physiology';
import * as v from 'valibot';
import { isIsoDate } from '@/lib/dates';
import {
  BODY_MASS,
  countCharacters,
  HEART_RATE,
  INCREMENTS,
  INTENSITIES,
  isInRange,
  LACTATE,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STEP_COUNT,
  STEP_MINUTES,
  type Quantity,
} from '@/lib/limits';
import { ENTRY_UNITS_BY_SPORT, getEntryUnit, SPORTS } from '@/lib/units';

export const FORMAT_VERSION = 1;

export const THRESHOLD_KINDS = ['LT1', 'LT2'] as const;
export type ThresholdKind = (typeof THRESHOLD_KINDS)[number];

function createQuantitySchema(quantity: Quantity) {
  return v.pipe(v.number(), v.minValue(quantity.min), v.maxValue(quantity.max));
}

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((text) => countCharacters(text) <= maxLength),
  );
}

const idSchema = v.pipe(v.string(), v.uuid());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const sportSchema = v.picklist(SPORTS);
const massSchema = v.nullable(createQuantitySchema(BODY_MASS));
const heartRateSchema = v.nullable(v.pipe(createQuantitySchema(HEART_RATE), v.integer()));

export const athleteSchema = v.object({
  id: idSchema,
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty()),
  sport: sportSchema,
  massKg: massSchema,
  createdAt: timestampSchema,
});

const stepSchema = v.object({
  id: idSchema,
  testId: idSchema,
  /** Zero-based position in the test's `steps`. */
  index: v.pipe(v.number(), v.integer(), v.minValue(0)),
  intensity: v.number(),
  heartRate: heartRateSchema,
  lactate: createQuantitySchema(LACTATE),
  excluded: v.boolean(),
});

export const stepTestSchema = v.pipe(
  v.object({
    id: idSchema,
    athleteId: idSchema,
    date: v.pipe(v.string(), v.check(isIsoDate)),
    sport: sportSchema,
    unit: v.picklist(INTENSITY_UNITS),
    enteredInKmh: v.boolean(),
    stepMinutes: createQuantitySchema(STEP_MINUTES),
    /** In `unit`, like a step's intensity. */
    startIntensity: v.nullable(v.number()),
    /** In km/h when `enteredInKmh` is true, otherwise in `unit`. */
    increment: v.nullable(v.number()),
    restingLactate: v.nullable(createQuantitySchema(LACTATE)),
    /** The athlete's mass on the day of the test. */
    massKg: massSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH),
    status: v.picklist(['draft', 'complete']),
    lt1Method: v.picklist(LT1_METHODS),
    lt2Method: v.picklist(LT2_METHODS),
    updatedAt: timestampSchema,
    steps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEP_COUNT)),
  }),
  v.check((test) => ENTRY_UNITS_BY_SPORT[test.sport].includes(test.unit)),
  v.check((test) => ENTRY_UNITS_BY_SPORT[test.sport].includes(getEntryUnit(test))),
  v.check((test) => test.steps.every((step) => step.testId === test.id)),
  v.check((test) => test.steps.every((step) => isInRange(INTENSITIES[test.unit], step.intensity))),
  v.check(
    (test) =>
      test.startIntensity === null || isInRange(INTENSITIES[test.unit], test.startIntensity),
  ),
  v.check(
    (test) => test.increment === null || isInRange(INCREMENTS[getEntryUnit(test)], test.increment),
  ),
);

export const thresholdResultSchema = v.pipe(
  v.object({
    testId: idSchema,
    kind: v.picklist(THRESHOLD_KINDS),
    /** Null exactly when `error` is set. */
    intensity: v.nullable(v.number()),
    heartRate: v.nullable(v.number()),
    /** Also null for a manual intensity outside the tested range. */
    lactate: v.nullable(v.number()),
    method: v.picklist([...LT1_METHODS, ...LT2_METHODS, 'manual']),
    manual: v.boolean(),
    /** Typed with an override. It is the `heartRate` wherever the steps give none. */
    manualHeartRate: heartRateSchema,
    error: v.nullable(v.string()),
  }),
  v.check((result) => (result.intensity === null) === (result.error !== null)),
  v.check((result) => result.manual === (result.method === 'manual')),
);

/** The unsaved text of the step editor. A test has at most one draft per `stepId`. */
const stepDraftSchema = v.object({
  testId: idSchema,
  /** Null for a step that is not in the test yet. */
  stepId: v.nullable(idSchema),
  texts: v.object({ intensity: v.string(), heartRate: v.string(), lactate: v.string() }),
  activeField: v.picklist(['intensity', 'heartRate', 'lactate']),
});

export const storedStepDraftSchema = v.object({
  ...stepDraftSchema.entries,
  /** The test's last step when the draft was written. See `db/stepDrafts.ts`. */
  lastStepId: v.nullable(idSchema),
});

export const settingsSchema = v.object({
  activeAthleteId: v.nullable(idSchema),
  defaultLt1Method: v.picklist(LT1_METHODS),
  defaultLt2Method: v.picklist(LT2_METHODS),
  zoneSystem: v.picklist(ZONE_SYSTEMS),
  /** Athlete id → sport → the test pinned with "Use for zones". */
  referenceTestIds: v.record(idSchema, v.record(sportSchema, idSchema)),
  /** Athlete id → the sport on which Zones opens. */
  zoneSports: v.record(idSchema, sportSchema),
});

export type Athlete = v.InferOutput<typeof athleteSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type StepTest = v.InferOutput<typeof stepTestSchema>;
export type ThresholdResult = v.InferOutput<typeof thresholdResultSchema>;
export type StepDraft = v.InferOutput<typeof stepDraftSchema>;
export type StoredStepDraft = v.InferOutput<typeof storedStepDraftSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  activeAthleteId: null,
  defaultLt1Method: 'baselinePlus05',
  defaultLt2Method: 'modDmax',
  zoneSystem: 'three',
  referenceTestIds: {},
  zoneSports: {},
};

/** The records that are stored per athlete. `tests` is in the order of entry. */
export interface AthleteRecords {
  tests: StepTest[];
  results: ThresholdResult[];
  stepDrafts: StepDraft[];
}

export interface AllRecords extends AthleteRecords {
  athletes: Athlete[];
  settings: Settings;
}

/** The fields of an athlete that the user edits. */
export type AthleteProfile = Pick<Athlete, 'name' | 'sport' | 'massKg'>;

/** The fields of a test that the user edits in a form. */
export type TestDetails = Omit<
  StepTest,
  'id' | 'athleteId' | 'status' | 'lt1Method' | 'lt2Method' | 'updatedAt' | 'steps'
>;

/** A test's results by kind. A draft has only its overrides. */
export type TestResults = Partial<Record<ThresholdKind, ThresholdResult>>;
