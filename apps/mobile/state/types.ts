import type { ThresholdMethod } from '@millimole/physiology';
import type { StoreApi } from 'zustand/vanilla';
import type { Database, Snapshot } from '@/db/database';
import type {
  AllRecords,
  AthleteProfile,
  AthleteRecords,
  Settings,
  Step,
  StepDraft,
  TestDetails,
  ThresholdKind,
} from '@/db/schemas';
import type { TaskQueue } from '@/db/taskQueue';
import type { Sharing } from '@/lib/sharing';
import type { Sport } from '@/lib/units';

export interface LogState extends Snapshot {
  /** When 'ready', the active athlete is in `recordsByAthlete`. */
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** The last deletion, for Undo. Cleared when its test's steps or status next change. */
  deletedStep: Step | null;
  /** True from a failed write until everything unsaved is stored. */
  hasSaveFailed: boolean;
  hasUnreadableRecords: boolean;
}

export type StepValues = Pick<Step, 'id' | 'intensity' | 'heartRate' | 'lactate'>;

export interface Override {
  intensity: number;
  heartRate: number | null;
}

export interface StorageActions {
  /** Also the retry after 'readFailed'. Never rejects. */
  loadLog(): Promise<void>;
  retrySave(): void;
  dismissUnreadableRecords(): void;
  /** Includes unsaved edits. Rejects if any athlete's records cannot be read. */
  loadAllRecords(): Promise<AllRecords>;
  /** Also removes exported files. On failure it rejects, and the loaded records are stored again. */
  deleteAllData(): Promise<void>;
}

/** The asynchronous actions reject, changing nothing, if the records they need cannot be read. */
export interface AthleteActions {
  /** The new athlete becomes active. */
  addAthlete(id: string, profile: AthleteProfile): void;
  updateAthlete(id: string, profile: AthleteProfile): void;
  switchAthlete(id: string): Promise<void>;
  loadAthleteRecords(id: string): Promise<AthleteRecords>;
  /** Rejects for the last athlete. */
  deleteAthlete(id: string): Promise<void>;
}

export interface TestActions {
  createTest(id: string, details: TestDetails): 'created' | 'storageFull';
  /** Ignores the sport and unit in `details`. */
  updateTestDetails(testId: string, details: TestDetails): void;
  deleteTest(testId: string): void;
  /** Has no effect unless `testLifecycle` allows the transition. */
  finishTest(testId: string): void;
  reopenTest(testId: string): void;
}

/** These have no effect on a complete test. */
export interface StepActions {
  /** Inserts or updates `step`, and removes its draft. Inserts nothing beyond `MAX_STEP_COUNT`. */
  saveStep(testId: string, step: StepValues): void;
  deleteStep(testId: string, stepId: string): void;
  undoDeleteStep(): void;
  setStepExcluded(testId: string, stepId: string, excluded: boolean): void;
  saveStepDraft(draft: StepDraft): void;
  discardStepDraft(testId: string, stepId: string | null): void;
}

export interface ThresholdActions {
  /** Drops the override of the threshold that `method` detects. */
  chooseMethod(testId: string, method: ThresholdMethod): void;
  setOverride(testId: string, kind: ThresholdKind, override: Override): void;
}

export interface SettingsActions {
  /** Also sets the zone sport. */
  pinReference(testId: string): void;
  unpinReference(sport: Sport): void;
  setZoneSport(sport: Sport): void;
  updateSettings(
    changes: Partial<Pick<Settings, 'defaultLt1Method' | 'defaultLt2Method' | 'zoneSystem'>>,
  ): void;
}

/**
 * Actions on tests apply to the active athlete. Callers supply the UUIDs, so a repeated call
 * creates nothing twice. A value that the next load would reject throws, and changes nothing.
 */
export type LogActions = StorageActions &
  AthleteActions &
  TestActions &
  StepActions &
  ThresholdActions &
  SettingsActions;

export type LogStore = StoreApi<LogState>;

export interface ActionContext {
  store: LogStore;
  database: Database;
  /** Serializes every asynchronous use of `database`. */
  queue: TaskQueue;
  sharing: Sharing;
  scheduleSave(): void;
  getTimestamp(): string;
}
