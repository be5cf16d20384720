import type { LogActions } from '@/state/types';
import type { Model, ModelStep } from './model';

/** What a user command acts on. Each command calls `actions` and makes the same change to `model`. */
export interface CommandContext {
  actions: LogActions;
  model: Model;
  deletedStep: { testId: string; index: number; step: ModelStep } | null;
  /** Step id → the draft text from which that step was saved. */
  savedDraftTexts: Map<string, string>;
}

/** `choice` is a random non-negative integer from which the command derives its arguments. */
export type UserCommand = (context: CommandContext, choice: number) => void;

export function pickItem<T>(items: readonly T[], choice: number): T | undefined {
  return items[choice % items.length];
}

/** Rethrows anything but the failures that the simulation provokes. */
export function ignoreExpectedError(error: unknown): void {
  if (!/Injected storage failure|No athlete has id|last athlete/.test(String(error))) throw error;
}
