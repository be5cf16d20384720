import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import type { Athlete, Settings, StepTest } from '@/db/schemas';
import type { Sport } from '@/lib/units';

type Pins = Settings['referenceTestIds'][string];

function setPins(settings: Settings, athleteId: string, pins: Pins): Settings {
  return { ...settings, referenceTestIds: { ...settings.referenceTestIds, [athleteId]: pins } };
}

export function addPin(settings: Settings, { id, athleteId, sport }: StepTest): Settings {
  return setPins(settings, athleteId, { ...settings.referenceTestIds[athleteId], [sport]: id });
}

/** Keeps the athlete's pins that pass `predicate`. Returns `settings` itself if all of them do. */
export function filterPins(
  settings: Settings,
  athleteId: string,
  predicate: (testId: string | undefined, sport: string) => boolean,
): Settings {
  const pins = settings.referenceTestIds[athleteId] ?? {};
  const remainingPins = pickBy(pins, predicate);
  if (Object.keys(remainingPins).length === Object.keys(pins).length) return settings;
  return setPins(settings, athleteId, remainingPins);
}

export function assignZoneSport(settings: Settings, athleteId: string, sport: Sport): Settings {
  if (settings.zoneSports[athleteId] === sport) return settings;
  return { ...settings, zoneSports: { ...settings.zoneSports, [athleteId]: sport } };
}

/** Removes the athlete's pins that match none of `tests`. */
export function repairPins(
  settings: Settings,
  athleteId: string,
  tests: readonly StepTest[],
): Settings {
  return filterPins(settings, athleteId, (testId, sport) =>
    tests.some((test) => test.id === testId && test.sport === sport),
  );
}

/** Removes ids that are not in `athletes`. The first athlete replaces a missing active one. */
export function repairAthleteIds(settings: Settings, athletes: readonly Athlete[]): Settings {
  const ids = athletes.map((athlete) => athlete.id);
  return {
    ...settings,
    activeAthleteId: ids.find((id) => id === settings.activeAthleteId) ?? ids[0] ?? null,
    referenceTestIds: pick(settings.referenceTestIds, ids),
    zoneSports: pick(settings.zoneSports, ids),
  };
}
