export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy. The file cannot be read afterwards. */
  release: () => void;
}

export interface ImportServices {
  /** Opens the system file picker. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
