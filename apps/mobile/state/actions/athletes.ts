import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import { athleteSchema, type Athlete } from '@/db/schemas';
import { EMPTY_RECORDS } from '../initialState';
import { loadAthletes } from '../loadAthletes';
import { repairAthleteIds } from '../settings';
import type { ActionContext, AthleteActions, LogState } from '../types';

function findAthlete(state: LogState, id: string): Athlete | undefined {
  return state.athletes.find((athlete) => athlete.id === id);
}

function removeAthlete(state: LogState, id: string): LogState {
  const athletes = state.athletes.filter((athlete) => athlete.id !== id);
  const { tests } = state.recordsByAthlete[id] ?? EMPTY_RECORDS;
  const ownsDeletedStep = tests.some((test) => test.id === state.deletedStep?.testId);
  return {
    ...state,
    athletes,
    settings: repairAthleteIds(state.settings, athletes),
    recordsByAthlete: pickBy(state.recordsByAthlete, (_records, athleteId) => athleteId !== id),
    deletedStep: ownsDeletedStep ? null : state.deletedStep,
  };
}

export function createAthleteActions(context: ActionContext): AthleteActions {
  const { store, queue, getTimestamp } = context;

  return {
    addAthlete(id, { name, sport, massKg }) {
      const state = store.getState();
      if (state.loadStatus !== 'ready' || findAthlete(state, id)) return;
      const athlete = { id, name, sport, massKg, createdAt: getTimestamp() };
      v.assert(athleteSchema, athlete);
      store.setState({
        athletes: [...state.athletes, athlete],
        settings: { ...state.settings, activeAthleteId: id },
        recordsByAthlete: { ...state.recordsByAthlete, [id]: EMPTY_RECORDS },
      });
    },

    updateAthlete(id, { name, sport, massKg }) {
      const state = store.getState();
      const previous = findAthlete(state, id);
      if (!previous) return;
      const athlete = { ...previous, name, sport, massKg };
      v.assert(athleteSchema, athlete);
      store.setState({
        athletes: state.athletes.map((other) => (other.id === id ? athlete : other)),
      });
    },

    switchAthlete: (id) =>
      queue.enqueueTask(async () => {
        await loadAthletes(context, [id]);
        store.setState(({ settings }) => ({ settings: { ...settings, activeAthleteId: id } }));
      }),

    loadAthleteRecords: (id) =>
      queue.enqueueTask(async () => {
        await loadAthletes(context, [id]);
        return store.getState().recordsByAthlete[id] ?? EMPTY_RECORDS;
      }),

    deleteAthlete: (id) =>
      queue.enqueueTask(async () => {
        const state = store.getState();
        if (!findAthlete(state, id)) return;
        const nextActiveId = removeAthlete(state, id).settings.activeAthleteId;
        if (nextActiveId === null) throw new Error(`Cannot delete the last athlete, id ${id}`);
        // Reading the athlete's own records rejects for a newer format, which must stay untouched.
        await loadAthletes(context, [id, nextActiveId]);
        store.setState((currentState) => removeAthlete(currentState, id));
      }),
  };
}
