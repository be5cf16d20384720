import isEqual from 'lodash/isEqual';
import type { ParsedValue } from './parseValue';
import { countValueBytes, serializeValue } from './serializeValue';
import type { KeyValueStorage } from './storage';

/** Android stores a value above its 2 MiB cursor window without error, and cannot read it back. */
export const MAX_VALUE_BYTES = 2_000_000;

/** Writes a key only when its records differ from the stored ones, and keeps skipped entries. */
export function createValueWriter(storage: KeyValueStorage) {
  /** An absent key has no records. */
  const storedRecords = new Map<string, readonly object[] | 'unknown'>();
  const skippedEntries = new Map<string, readonly unknown[]>();

  function listEntries(key: string, records: readonly object[]): unknown[] {
    return [...records, ...(skippedEntries.get(key) ?? [])];
  }

  function countBytes(key: string, records: readonly object[]): number {
    return countValueBytes(listEntries(key, records));
  }

  /** Registers what a read of `key` returned. */
  function trackValue(key: string, value: ParsedValue<object>): void {
    storedRecords.set(key, value.records);
    skippedEntries.set(key, value.skippedEntries);
  }

  async function writeValue(key: string, records: readonly object[]): Promise<void> {
    if (isEqual(records, storedRecords.get(key) ?? [])) return;
    const byteCount = countBytes(key, records);
    if (byteCount >= MAX_VALUE_BYTES) {
      throw new RangeError(`Key ${key} needs ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
    }
    // On iOS, a rejected write can still reach the disk with a later one.
    storedRecords.set(key, 'unknown');
    await storage.set(key, serializeValue(listEntries(key, records)));
    storedRecords.set(key, records);
  }

  /** Forces the next write of every key. */
  function invalidateValues(): void {
    for (const key of storedRecords.keys()) storedRecords.set(key, 'unknown');
  }

  return { countBytes, trackValue, writeValue, invalidateValues };
}
