import type { Sharing } from '@/lib/sharing';

const objectUrls = new Set<string>();

/** Downloads the file, because expo-sharing can share only URLs in a browser. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    objectUrls.add(link.href);
    link.click();
  },

  async removeSharedFiles() {
    for (const url of objectUrls) URL.revokeObjectURL(url);
    objectUrls.clear();
  },
};
