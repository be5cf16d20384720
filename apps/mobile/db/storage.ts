/** A persistent string store. Every method rejects on failure. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has no value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes every key of this app. */
  clear(): Promise<void>;
}
