import { useIsFocused } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useShallow } from 'zustand/react/shallow';
import type { StepTest } from '@/db/schemas';
import { useLog } from '@/state/LogProvider';
import { selectStepDrafts } from '@/state/selectors';

export interface UnsavedSteps {
  /** The most recently edited one. Null for a new step. */
  latestStepId: string | null;
  /** Names every one. */
  description: string;
}

/** The steps that were left half typed. Undefined while the editor is open. */
export function useUnsavedSteps(test: StepTest): UnsavedSteps | undefined {
  const isFocused = useIsFocused();
  const drafts = useLog(useShallow((log) => (isFocused ? selectStepDrafts(log, test.id) : [])));
  if (!drafts[0]) return undefined;
  const stepNumbers = sortBy(
    drafts.map(
      ({ stepId }) => (test.steps.find(({ id }) => id === stepId)?.index ?? test.steps.length) + 1,
    ),
  ).join(', ');
  return {
    latestStepId: drafts[0].stepId,
    description:
      drafts.length === 1
        ? `Step ${stepNumbers} is not saved`
        : `Steps ${stepNumbers} are not saved`,
  };
}
