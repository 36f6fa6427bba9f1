export interface ArchiveOptions {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface ExtractionOptions extends ArchiveOptions {
  /** Defaults to every entry. */
  entryPaths?: string[];
}

export interface ArchiveEntry {
  /** As stored in the archive, and so untrusted. */
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
  isEncrypted: boolean;
}

/**
 * Zip files. The work is native: no archive or file bytes pass through JavaScript. An aborted call
 * rejects only once it has stopped writing, so that the caller can delete its output.
 */
export interface Archiver {
  /** Archives the contents of `directoryUri`, with entry paths relative to it. */
  createArchive(directoryUri: string, archiveUri: string, options?: ArchiveOptions): Promise<void>;
  /** Rejects when the file is truncated or is not a zip file. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archiveUri: string,
    directoryUri: string,
    options?: ExtractionOptions,
  ): Promise<void>;
}
