import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/lib/sharing';

// A function, not a constant: constructing a Directory throws in a browser, which imports this file.
function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const deviceSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // The target app may read its file after the sheet closes. A directory per call keeps a later
    // export with the same `name` from replacing that file.
    const directory = new Directory(getExportsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async removeSharedFiles() {
    const directory = getExportsDirectory();
    if (directory.exists) directory.delete();
  },
};
