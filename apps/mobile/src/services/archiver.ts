export interface ArchiveOptions {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Zip files. The work is native: no archive or file bytes pass through JavaScript. */
export interface Archiver {
  /** Archives the contents of `directoryUri`, with entry paths relative to it. */
  createArchive(directoryUri: string, archiveUri: string, options?: ArchiveOptions): Promise<void>;
}
