import type { ZoneSystem } from '@millimole/physiology';
import type { Athlete, StepDraft, StepTest, TestResults } from '@/db/schemas';

/** One athlete's records, as the exports read them. */
export interface AthleteLog {
  athlete: Athlete;
  /** Newest first. */
  tests: readonly StepTest[];
  resultsByTest: Record<string, TestResults>;
  stepDrafts: readonly StepDraft[];
  zoneSystem: ZoneSystem;
}

export const EXPORT_FORMATS = ['csv', 'json', 'markdown'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
