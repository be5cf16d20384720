import type { KeyValueStorage } from '@/db/storage';
import { createMemoryStorage } from '../memoryStorage';

/** 'appliedFailure' is a write that rejects and still takes effect, as one can on iOS. */
export type Outcome = 'success' | 'failure' | 'appliedFailure';

/** A storage whose calls stay pending until `settleNextCall` decides their outcome. */
export function createControlledStorage(entries: Record<string, string>) {
  const memory = createMemoryStorage(entries);
  const pendingCalls: ((outcome: Outcome) => void)[] = [];

  async function runWhenSettled<T>(operation: () => Promise<T>): Promise<T> {
    const outcome = await new Promise<Outcome>((resolve) => pendingCalls.push(resolve));
    if (outcome === 'success') return operation();
    if (outcome === 'appliedFailure') await operation();
    throw new Error('Injected storage failure');
  }

  const storage: KeyValueStorage = {
    get: (key) => runWhenSettled(() => memory.get(key)),
    set: (key, value) => runWhenSettled(() => memory.set(key, value)),
    remove: (key) => runWhenSettled(() => memory.remove(key)),
    clear: () => runWhenSettled(() => memory.clear()),
  };
  return {
    ...storage,
    getEntries: memory.getEntries,
    hasPendingCalls: () => pendingCalls.length > 0,
    settleNextCall: (outcome: Outcome) => pendingCalls.shift()?.(outcome),
  };
}
