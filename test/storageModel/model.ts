import type { Step, StepTest, ThresholdKind } from '@/db/schemas';
import type { Sport } from '@/lib/units';
import type { LogState } from '@/state/types';

// The model is what the user entered, as one mutable tree with no keys, queue or derived data.

export type ModelStep = Pick<Step, 'id' | 'intensity' | 'lactate' | 'excluded'>;

export interface ModelTest extends Pick<
  StepTest,
  'id' | 'sport' | 'notes' | 'status' | 'lt2Method'
> {
  steps: ModelStep[];
  /** Kind → intensity. */
  overrides: Partial<Record<ThresholdKind, number | null>>;
  /** Step id or `NEW_STEP` → typed text. */
  drafts: Record<string, string>;
}

export interface ModelRecords {
  tests: ModelTest[];
  pins: Partial<Record<Sport, string>>;
}

export interface Model {
  athletes: { id: string; name: string }[];
  recordsByAthlete: Record<string, ModelRecords>;
  activeAthleteId: string | null;
  zoneSystem: string;
}

export const NEW_STEP = 'new';

export function createEmptyModel(): Model {
  return { athletes: [], recordsByAthlete: {}, activeAthleteId: null, zoneSystem: 'three' };
}

export function getModelRecords(model: Model, athleteId: string | null): ModelRecords {
  return model.recordsByAthlete[athleteId ?? ''] ?? { tests: [], pins: {} };
}

function projectTest(test: StepTest, state: LogState): ModelTest {
  const { results = [], stepDrafts = [] } = state.recordsByAthlete[test.athleteId] ?? {};
  const overrides = results.filter((result) => result.testId === test.id && result.manual);
  const drafts = stepDrafts.filter((draft) => draft.testId === test.id);
  return {
    id: test.id,
    sport: test.sport,
    notes: test.notes,
    status: test.status,
    lt2Method: test.lt2Method,
    steps: test.steps.map(({ id, intensity, lactate, excluded }) => ({
      id,
      intensity,
      lactate,
      excluded,
    })),
    overrides: Object.fromEntries(overrides.map(({ kind, intensity }) => [kind, intensity])),
    drafts: Object.fromEntries(
      drafts.map(({ stepId, texts }) => [stepId ?? NEW_STEP, texts.lactate]),
    ),
  };
}

/** Returns `state` as a model. `recordsByAthlete` has only the loaded athletes. */
export function projectState(state: LogState): Model {
  const { activeAthleteId, zoneSystem, referenceTestIds } = state.settings;
  const recordsByAthlete: Model['recordsByAthlete'] = {};
  for (const [athleteId, { tests }] of Object.entries(state.recordsByAthlete)) {
    recordsByAthlete[athleteId] = {
      tests: tests.map((test) => projectTest(test, state)),
      pins: { ...referenceTestIds[athleteId] },
    };
  }
  const athletes = state.athletes.map(({ id, name }) => ({ id, name }));
  return { athletes, recordsByAthlete, activeAthleteId, zoneSystem };
}
