export interface FileAppender {
  append(bytes: Uint8Array): void;
  close(): void;
}

/** The files in the models directory, by name. */
export interface ModelFileStore {
  /** Creates the directory if it is missing and excludes it from the device's backup. */
  prepareDirectory(): Promise<void>;
  getUri(name: string): string;
  /** Returns null when the file does not exist. */
  getFileSize(name: string): number | null;
  /** Creates the file if it is missing. */
  openAppender(name: string): FileAppender;
  /** Lowercase hex. */
  computeSha256(name: string): Promise<string>;
  renameFile(name: string, newName: string): void;
  /** A missing file is not an error. */
  deleteFile(name: string): void;
}
