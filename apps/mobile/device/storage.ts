import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/db/storage';

const KEY_PREFIX = 'millimole:';

/**
 * iOS keeps a shorter value in its manifest, and deletes the value's old file before it writes the
 * manifest, so a kill in between loses the value. Padded with spaces, every value stays in a file
 * of its own, which is replaced atomically.
 */
const MIN_VALUE_LENGTH = 1025;

/**
 * When iOS fails to read a value's file, AsyncStorage rejects with that `key` and drops the key
 * from its in-memory manifest. A second read would return null, and a write of any key could
 * persist the manifest without it. So every later call fails until a restart reloads the manifest.
 */
let fileReadError: Error | null = null;

function assertManifestIntact(): void {
  if (fileReadError) throw fileReadError;
}

export const deviceStorage: KeyValueStorage = {
  async get(key) {
    assertManifestIntact();
    try {
      const paddedValue = await AsyncStorage.getItem(KEY_PREFIX + key);
      return paddedValue?.trimEnd() ?? null;
    } catch (error) {
      if (error instanceof Error && 'key' in error && error.key === KEY_PREFIX + key) {
        fileReadError = error;
      }
      throw error;
    }
  },

  async set(key, value) {
    assertManifestIntact();
    await AsyncStorage.setItem(KEY_PREFIX + key, value.padEnd(MIN_VALUE_LENGTH));
  },

  async remove(key) {
    assertManifestIntact();
    await AsyncStorage.removeItem(KEY_PREFIX + key);
  },

  // AsyncStorage.clear() also removes other code's keys, and can reject in Expo Go.
  async clear() {
    assertManifestIntact();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  },
};
