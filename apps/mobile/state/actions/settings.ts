import * as v from 'valibot';
import { settingsSchema, type Settings } from '@/db/schemas';
import { addPin, assignZoneSport, filterPins } from '../settings';
import type { ActionContext, SettingsActions } from '../types';
import { updateWithTest } from '../updates';

export function createSettingsActions({ store }: ActionContext): SettingsActions {
  function updateForActiveAthlete(update: (settings: Settings, athleteId: string) => Settings) {
    const { settings } = store.getState();
    if (settings.activeAthleteId === null) return;
    store.setState({ settings: update(settings, settings.activeAthleteId) });
  }

  return {
    pinReference: (testId) =>
      updateWithTest(store, testId, (state, test) => ({
        ...state,
        settings: assignZoneSport(addPin(state.settings, test), test.athleteId, test.sport),
      })),

    unpinReference: (sport) =>
      updateForActiveAthlete((settings, athleteId) =>
        filterPins(settings, athleteId, (_testId, pinnedSport) => pinnedSport !== sport),
      ),

    setZoneSport: (sport) =>
      updateForActiveAthlete((settings, athleteId) => assignZoneSport(settings, athleteId, sport)),

    updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      v.assert(settingsSchema, settings);
      store.setState({ settings });
    },
  };
}
