import type { Sharing } from '@/lib/sharing';

/** A real `shareFile` stays pending while its sheet is open, which outlasts a double tap. */
const SHEET_DURATION_MS = 500;

const objectUrls = new Set<string>();

/** Downloads the file, because expo-sharing can share only URLs in a browser. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    objectUrls.add(link.href);
    link.click();
    await new Promise((resolve) => setTimeout(resolve, SHEET_DURATION_MS));
  },

  async removeSharedFiles() {
    for (const url of objectUrls) URL.revokeObjectURL(url);
    objectUrls.clear();
  },
};
