import type { ExportFile, Sharing } from '@/lib/sharing';

export interface RecordingSharing extends Sharing {
  /** How each later `shareFile` call ends. As on a device, 'cancelled' resolves like 'shared'. */
  outcome: 'shared' | 'cancelled' | 'failed';
  /** One entry per opened sheet, until `removeSharedFiles`. */
  files: ExportFile[];
}

/** Like Android, rejects a `shareFile` call made before the previous one has settled. */
export function createRecordingSharing(): RecordingSharing {
  let isSheetOpen = false;
  const sharing: RecordingSharing = {
    outcome: 'shared',
    files: [],

    async shareFile(file) {
      if (isSheetOpen) throw new Error('Another share request is being processed now.');
      if (sharing.outcome === 'failed') throw new Error('Failed to share the file');
      sharing.files.push(file);
      isSheetOpen = true;
      await new Promise((resolve) => setImmediate(resolve));
      isSheetOpen = false;
    },

    async removeSharedFiles() {
      sharing.files = [];
    },
  };
  return sharing;
}
