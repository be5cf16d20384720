import type { KeyValueStorage } from '@/db/storage';

export interface MemoryStorage extends KeyValueStorage {
  /** Returns a copy of every key and value. */
  getEntries(): Record<string, string>;
}

export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(entries));
  return {
    async get(key) {
      return values.get(key) ?? null;
    },
    async set(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
    async clear() {
      values.clear();
    },
    getEntries: () => Object.fromEntries(values),
  };
}
