export interface ExportDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  /** The server streams the file, so its size is unknown until the end. */
  onProgress: (receivedBytes: number) => void;
}

export interface ExportFile {
  name: string;
  sizeBytes: number;
  /** Opens the share sheet. */
  share: () => Promise<void>;
}

export interface ExportServices {
  /** Replaces any earlier export. Rejects unless the whole file arrives. */
  downloadExport: (download: ExportDownload) => Promise<ExportFile>;
  /** Does nothing when there is no file. */
  deleteExport: () => void;
}
