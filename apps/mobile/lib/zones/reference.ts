import type { Settings, StepTest } from '@/db/schemas';
import { SPORTS, type Sport } from '../units';

export interface ZoneReference {
  /** The sports that have zones, or a pinned test that is being edited. */
  sports: Sport[];
  sport: Sport;
  /** The sport's complete tests, newest first. */
  completeTests: StepTest[];
  /** The test that the zones come from: the pinned one if it is complete, else the latest. */
  test: StepTest | undefined;
  /** The test chosen with "Use for zones". It keeps its pin while it is a draft. */
  pinnedTest: StepTest | undefined;
}

/** Finds the reference among one athlete's `tests`, which are newest first. */
export function resolveReference(
  tests: readonly StepTest[],
  settings: Pick<Settings, 'referenceTestIds' | 'zoneSports'>,
): ZoneReference | undefined {
  const isPinned = (test: StepTest) =>
    settings.referenceTestIds[test.athleteId]?.[test.sport] === test.id;
  const candidates = tests.filter((test) => test.status === 'complete' || isPinned(test));
  const sport = (
    candidates.find((test) => test.sport === settings.zoneSports[test.athleteId]) ?? candidates[0]
  )?.sport;
  if (!sport) return undefined;

  const sportTests = candidates.filter((test) => test.sport === sport);
  const completeTests = sportTests.filter((test) => test.status === 'complete');
  return {
    sports: SPORTS.filter((option) => candidates.some((test) => test.sport === option)),
    sport,
    completeTests,
    test: completeTests.find(isPinned) ?? completeTests[0],
    pinnedTest: sportTests.find(isPinned),
  };
}
