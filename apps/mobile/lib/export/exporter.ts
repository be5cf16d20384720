import type { ExportFile, Sharing } from '../sharing';

export type ExportStatus = 'idle' | 'busy' | 'failed';

export interface Exporter {
  /** Never rejects. Does nothing while an earlier call is in progress. */
  exportFile(buildFile: () => ExportFile | Promise<ExportFile>): Promise<void>;
}

/** Runs one export at a time: a second share sheet rejects on Android and can crash an iPad. */
export function createExporter(
  sharing: Sharing,
  onStatusChange: (status: ExportStatus) => void,
): Exporter {
  let isBusy = false;
  return {
    async exportFile(buildFile) {
      if (isBusy) return;
      isBusy = true;
      onStatusChange('busy');
      try {
        await sharing.shareFile(await buildFile());
        onStatusChange('idle');
      } catch (error) {
        console.warn('Failed to export', error);
        onStatusChange('failed');
      } finally {
        isBusy = false;
      }
    },
  };
}
