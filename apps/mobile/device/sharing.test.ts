import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import type { ExportFile } from '@/lib/sharing';
import { deviceSharing } from './sharing';

const disk = vi.hoisted(() => ({
  cacheUri: 'file:///cache',
  /** URI → file content, or null for a directory. */
  entries: new Map<string, string | null>(),
  isFull: false,
  isSupported: true,
}));

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

// Like the native classes, these are synchronous and throw.
vi.mock('expo-file-system', () => {
  class Entry {
    readonly parentUri: string;
    readonly uri: string;

    constructor(parent: { uri: string }, name: string) {
      if (!disk.isSupported) throw new TypeError('this.validatePath is not a function');
      this.parentUri = parent.uri;
      this.uri = `${parent.uri}/${name}`;
    }

    get exists() {
      return disk.entries.has(this.uri);
    }

    create({ intermediates = false } = {}) {
      if (this.exists) throw new Error('directory already exists');
      if (!intermediates && !disk.entries.has(this.parentUri)) throw new Error('ENOENT');
      disk.entries.set(this.parentUri, null).set(this.uri, null);
    }

    write(content: string) {
      if (disk.isFull) throw new Error('ENOSPC');
      if (!disk.entries.has(this.parentUri)) throw new Error('ENOENT');
      disk.entries.set(this.uri, content);
    }

    delete() {
      if (!this.exists) throw new Error('path does not exist');
      for (const uri of disk.entries.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) disk.entries.delete(uri);
      }
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: disk.cacheUri } } };
});

const FILE: ExportFile = { name: 'a.csv', mimeType: 'text/csv', content: 'first' };

/** Returns the current content of each file that was passed to the share sheet. */
function readSharedFiles() {
  return vi.mocked(shareAsync).mock.calls.map(([uri]) => disk.entries.get(uri));
}

beforeEach(() => {
  disk.entries = new Map([[disk.cacheUri, null]]);
  disk.isFull = false;
  disk.isSupported = true;
  vi.mocked(shareAsync).mockReset();
});

test('shares a cache file with the given name and MIME type', async () => {
  await deviceSharing.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledExactlyOnceWith(
    expect.stringMatching(/^file:\/\/\/cache\/.+\/a\.csv$/),
    { mimeType: 'text/csv' },
  );
});

test('keeps a shared file intact after another export with the same name', async () => {
  await deviceSharing.shareFile(FILE);
  await deviceSharing.shareFile({ ...FILE, content: 'second' });
  expect(readSharedFiles()).toEqual(['first', 'second']);
});

test('rejects without opening the sheet when the write fails', async () => {
  disk.isFull = true;
  await expect(deviceSharing.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects when the sheet cannot open', async () => {
  vi.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));
  await expect(deviceSharing.shareFile(FILE)).rejects.toThrow('Failed to share the file');
});

test('removes the shared files and nothing else in the cache', async () => {
  disk.entries.set('file:///cache/font.ttf', 'font');
  await deviceSharing.shareFile(FILE);
  await deviceSharing.removeSharedFiles();
  expect([...disk.entries.keys()]).toEqual([disk.cacheUri, 'file:///cache/font.ttf']);
});

test('resolves when there are no shared files to remove', async () => {
  await expect(deviceSharing.removeSharedFiles()).resolves.toBeUndefined();
});

test('can be imported where expo-file-system is unsupported', async () => {
  disk.isSupported = false;
  vi.resetModules();
  await expect(import('./sharing')).resolves.toHaveProperty('deviceSharing');
});
