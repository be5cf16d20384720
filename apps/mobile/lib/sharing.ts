export interface ExportFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, also on cancellation; rejects on failure. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes every file that `shareFile` wrote. */
  removeSharedFiles(): Promise<void>;
}
