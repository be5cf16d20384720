import type { AthleteRecords, StepDraft, StepTest, StoredStepDraft } from './schemas';

// Saving a new step takes two writes: the tests, then the drafts. A kill between them leaves the
// draft of a step that is already stored. Its `lastStepId` is then out of date, which identifies it.

function getLastStepId(test: StepTest | undefined): string | null {
  return test?.steps.at(-1)?.id ?? null;
}

function isDraftCurrent(draft: StoredStepDraft, test: StepTest | undefined): boolean {
  if (test?.status !== 'draft') return false;
  return draft.stepId === null
    ? draft.lastStepId === getLastStepId(test)
    : test.steps.some((step) => step.id === draft.stepId);
}

function findTest(tests: readonly StepTest[], draft: StepDraft): StepTest | undefined {
  return tests.find((test) => test.id === draft.testId);
}

export function toStoredStepDrafts({ tests, stepDrafts }: AthleteRecords): StoredStepDraft[] {
  return stepDrafts.map((draft) => ({
    ...draft,
    lastStepId: getLastStepId(findTest(tests, draft)),
  }));
}

/** Drops the drafts that `tests` has made obsolete. */
export function fromStoredStepDrafts(
  drafts: readonly StoredStepDraft[],
  tests: readonly StepTest[],
): StepDraft[] {
  return drafts
    .filter((draft) => isDraftCurrent(draft, findTest(tests, draft)))
    .map(({ lastStepId: _lastStepId, ...draft }) => draft);
}
