export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/**
 * The files under one root directory. Paths are relative to that root ('' is the root itself),
 * because iOS moves the app's directories on updates. Writes create missing parent directories
 * and replace an existing file.
 */
export interface FileStore {
  /** The current absolute URI, for image views and other services. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Returns null when the file does not exist. */
  getFileSize(path: string): number | null;
  /** Returns no entries when the directory does not exist. */
  listDirectory(path: string): DirectoryEntry[];
  createDirectory(path: string): void;
  copyFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): void;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): void;
}
