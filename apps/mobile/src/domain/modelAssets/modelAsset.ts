import type { ModelDefinition, ModelKind } from './modelManifest';

export type ModelState =
  'notDownloaded' | 'downloading' | 'paused' | 'verifying' | 'ready' | 'failed';

/** Every reason but `user` and `cellular` ends by itself, and the download then continues. */
export type PauseReason = 'user' | 'cellular' | 'offline' | 'background' | 'queued';

export type FailureReason =
  | 'notFound'
  | 'hubError'
  | 'connection'
  | 'sizeMismatch'
  | 'digestMismatch'
  | 'insufficientStorage'
  | 'fileSystem';

export interface ModelAsset extends ModelDefinition {
  state: ModelState;
  bytes: number;
  storedBytes: number;
  /** From 0 to 1. */
  progress: number;
  /** Null unless downloading at a known speed. */
  remainingSeconds: number | null;
  pauseReason: PauseReason | null;
  failureReason: FailureReason | null;
}

export type ModelAssets = Readonly<Record<ModelKind, ModelAsset>>;

export interface ReadyModel {
  id: string;
  weightsUri: string;
  /** Null for the text model. */
  projectorUri: string | null;
}

/** The one download queue of all windows. */
export interface ModelAssetController {
  getSnapshot(): ModelAssets;
  subscribe(listener: () => void): () => void;
  /** Null unless every file of the model is verified. */
  getReadyModel(kind: ModelKind): ReadyModel | null;
  hasEnoughMemory(): boolean;
  /** Starts, resumes or retries. On cellular data the download waits for `confirmCellular`. */
  downloadModel(kind: ModelKind): void;
  /** Allows cellular data until the queue is empty. */
  confirmCellular(): void;
  pauseDownload(kind: ModelKind): void;
  /** Stops any download of the model and deletes its files. */
  deleteModel(kind: ModelKind): Promise<void>;
  /** Stops all downloads and deletes the files of every model that is not ready. */
  reset(): Promise<void>;
}
