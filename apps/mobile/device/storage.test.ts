import { beforeEach, expect, it, vi } from 'vitest';
import type { KeyValueStorage } from '@/db/storage';

const { values, asyncStorage } = vi.hoisted(() => {
  const nativeValues = new Map<string, string>();
  return {
    values: nativeValues,
    asyncStorage: {
      getItem: vi.fn(async (key: string) => nativeValues.get(key) ?? null),
      setItem: vi.fn(async (key: string, value: string) => void nativeValues.set(key, value)),
      removeItem: vi.fn(async (key: string) => void nativeValues.delete(key)),
      getAllKeys: vi.fn(async () => [...nativeValues.keys()]),
      multiRemove: vi.fn(async (keys: string[]) => keys.forEach((key) => nativeValues.delete(key))),
    },
  };
});

vi.mock('@react-native-async-storage/async-storage', () => ({ default: asyncStorage }));

let storage: KeyValueStorage;

beforeEach(async () => {
  values.clear();
  vi.resetAllMocks();
  vi.resetModules();
  storage = (await import('./storage')).deviceStorage;
});

/** Mirrors `_getValueForKey` in RNCAsyncStorage.mm. */
function failNextFileRead(): void {
  asyncStorage.getItem.mockImplementationOnce(async (key) => {
    values.delete(key);
    throw Object.assign(new Error('Failed to read storage file.'), { key });
  });
}

it('stores a value under the prefixed key', async () => {
  await storage.set('athletes', 'value');
  expect([...values.keys()]).toEqual(['millimole:athletes']);
  expect(await storage.get('athletes')).toBe('value');
});

it('never stores a value short enough for iOS to move it into the manifest', async () => {
  await storage.set('athletes', 'value');
  expect(values.get('millimole:athletes')).toHaveLength(1025);
});

it('returns null for a removed key', async () => {
  await storage.set('athletes', 'value');
  await storage.remove('athletes');
  expect(await storage.get('athletes')).toBeNull();
});

it('clears only the prefixed keys', async () => {
  values.set('millimole:athletes', 'own').set('millimole:unknown', 'own').set('other', 'foreign');
  await storage.clear();
  expect([...values.keys()]).toEqual(['other']);
});

it("rejects a write when Android's database is full", async () => {
  asyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.set('athletes', 'value')).rejects.toThrow('disk is full');
});

it('rejects a failed write whose value stays in the iOS cache', async () => {
  asyncStorage.setItem.mockImplementationOnce(async (key, value) => {
    values.set(key, value);
    throw Object.assign(new Error('Failed to write value.'), { key });
  });
  await expect(storage.set('athletes', 'value')).rejects.toThrow('Failed to write value.');
});

it.each(['getAllKeys', 'multiRemove'] as const)('rejects clear when %s fails', async (method) => {
  asyncStorage[method].mockRejectedValueOnce(new Error('Database Error'));
  await expect(storage.clear()).rejects.toThrow('Database Error');
});

it.each([
  ['a closed Android database', new Error('Database Error')],
  [
    'a locked iOS manifest',
    Object.assign(new Error('Failed to read storage file.'), { key: 'manifest.json' }),
  ],
])('rejects a read on %s, and allows a retry', async (_cause, error) => {
  await storage.set('athletes', 'value');
  asyncStorage.getItem.mockRejectedValueOnce(error);
  await expect(storage.get('athletes')).rejects.toBe(error);
  expect(await storage.get('athletes')).toBe('value');
});

it('does not report a key as missing after iOS failed to read its file', async () => {
  await storage.set('athletes', 'value');
  failNextFileRead();
  await expect(storage.get('athletes')).rejects.toThrow('Failed to read storage file.');
  await expect(storage.get('athletes')).rejects.toThrow('Failed to read storage file.');
});

it('writes no other key after iOS failed to read a file', async () => {
  failNextFileRead();
  await expect(storage.get('athletes')).rejects.toThrow('Failed to read storage file.');
  await expect(storage.set('settings', 'value')).rejects.toThrow('Failed to read storage file.');
  expect(asyncStorage.setItem).not.toHaveBeenCalled();
});
