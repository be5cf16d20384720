import { DEFAULT_SETTINGS, type AthleteRecords } from '@/db/schemas';
import type { LogState } from './types';

export const EMPTY_RECORDS: AthleteRecords = { tests: [], results: [], stepDrafts: [] };

export const INITIAL_STATE: LogState = {
  loadStatus: 'loading',
  athletes: [],
  settings: DEFAULT_SETTINGS,
  recordsByAthlete: {},
  deletedStep: null,
  hasSaveFailed: false,
  hasUnreadableRecords: false,
};
