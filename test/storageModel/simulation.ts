import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { expect, vi } from 'vitest';
import { getAthleteKeys } from '@/db/keys';
import { ignoreExpectedError, type CommandContext, type UserCommand } from './commands';
import { createControlledStorage, type Outcome } from './controlledStorage';
import { createEmptyModel, projectState, type Model } from './model';
import { createTestLog, openLog } from './openLog';
import { expectCurrentResults, expectWithinHistory } from './relaunchChecks';

/** Opens a copy of `entries` without faults, and returns everything in it. */
async function inspectEntries(entries: Record<string, string>): Promise<Model> {
  const log = await openLog(entries);
  const records = await log.actions.loadAllRecords();
  vi.clearAllTimers();
  expectCurrentResults(records);
  expect(log.getState().hasUnreadableRecords).toBe(false);
  const athleteKeys = records.athletes.flatMap(({ id }) => Object.values(getAthleteKeys(id)));
  expect(['athletes', 'settings', ...athleteKeys]).toEqual(
    expect.arrayContaining(Object.keys(entries)),
  );
  return projectState(log.getState());
}

export interface Simulation {
  /** While the log is not ready, the user can only retry the load. */
  runCommand(command: UserCommand, choice: number): Promise<void>;
  deleteAllData(): Promise<void>;
  /** Fires the save timer, and settles one storage call per outcome. */
  settleCalls(outcomes: readonly Outcome[]): Promise<void>;
  settleAllCalls(): Promise<void>;
  /** Retries a failed load or save, and expects both to succeed on a working storage. */
  recoverFromFailures(): Promise<void>;
  /** Abandons every pending call, checks what is stored, and launches again. */
  killAndRelaunch(): Promise<Simulation>;
}

/** One process lifetime of the app, beside its model. Requires a fake `setTimeout`. */
function launchApp(
  entries: Record<string, string>,
  model: Model,
  savedDraftTexts: Map<string, string>,
): Simulation {
  const { actions, getState, storage } = createTestLog(createControlledStorage(entries));
  const context: CommandContext = { actions, model, deletedStep: null, savedDraftTexts };
  /** Every model since the last one that was reported as saved. */
  let history = [structuredClone(model)];
  void actions.loadLog();

  function isIdle(): boolean {
    return !storage.hasPendingCalls() && vi.getTimerCount() === 0;
  }

  async function compareWithModel(): Promise<void> {
    await flushMicrotasks();
    const state = getState();
    if (state.loadStatus !== 'ready') {
      expect(storage.getEntries()).toEqual(entries);
      return;
    }
    const loadedIds = [...Object.keys(state.recordsByAthlete), model.activeAthleteId ?? ''];
    const recordsByAthlete = pick(model.recordsByAthlete, loadedIds);
    expect(projectState(state)).toEqual({ ...model, recordsByAthlete });
    if (isIdle() && !state.hasSaveFailed) history = [];
    if (!isEqual(history.at(-1), model)) history.push(structuredClone(model));
  }

  async function runCommand(command: UserCommand, choice: number): Promise<void> {
    if (getState().loadStatus === 'ready') command(context, choice);
    else void actions.loadLog();
    await compareWithModel();
  }

  /** A failed deletion can have removed the tests of athletes that were never loaded. */
  function applyPartialDeletion(error: unknown): void {
    ignoreExpectedError(error);
    for (const { id } of model.athletes) {
      const isKept =
        id in getState().recordsByAthlete || getAthleteKeys(id).tests in storage.getEntries();
      if (!isKept) model.recordsByAthlete[id] = { tests: [], pins: {} };
    }
  }

  function startDeletingAll(): void {
    history.push(createEmptyModel());
    actions
      .deleteAllData()
      .then(() => Object.assign(model, createEmptyModel()), applyPartialDeletion);
  }

  async function settleCalls(outcomes: readonly Outcome[]): Promise<void> {
    for (const outcome of outcomes) {
      vi.runAllTimers();
      await flushMicrotasks();
      storage.settleNextCall(outcome);
      await compareWithModel();
    }
  }

  async function settleAllCalls(): Promise<void> {
    await flushMicrotasks();
    while (!isIdle()) await settleCalls(['success']);
  }

  return {
    runCommand,
    deleteAllData: () => runCommand(startDeletingAll, 0),
    settleCalls,
    settleAllCalls,
    async recoverFromFailures() {
      await settleAllCalls();
      if (getState().loadStatus === 'readFailed') void actions.loadLog();
      if (getState().hasSaveFailed) actions.retrySave();
      await settleAllCalls();
      expect(getState()).toMatchObject({ loadStatus: 'ready', hasSaveFailed: false });
    },
    async killAndRelaunch() {
      vi.clearAllTimers();
      const storedModel = await inspectEntries(storage.getEntries());
      expectWithinHistory(storedModel, history, savedDraftTexts);
      return launchApp(storage.getEntries(), storedModel, savedDraftTexts);
    },
  };
}

export async function startSimulation(entries: Record<string, string>): Promise<Simulation> {
  return launchApp(entries, await inspectEntries(entries), new Map());
}
