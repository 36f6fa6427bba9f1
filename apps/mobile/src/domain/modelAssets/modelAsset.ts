import type { ModelHubFailure } from '../../services/modelHub';
import type { ModelDefinition, ModelKind } from './modelManifest';

export type ModelState =
  'notDownloaded' | 'downloading' | 'paused' | 'verifying' | 'ready' | 'failed';

/** With any reason but `user`, the download continues as soon as the reason is gone. */
export type PauseReason = 'user' | 'cellular' | 'offline' | 'background' | 'queued';

export type FailureReason =
  ModelHubFailure | 'digestMismatch' | 'insufficientStorage' | 'fileSystem';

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

export function isTransferring({ state }: ModelAsset): boolean {
  return state === 'downloading' || state === 'verifying';
}

/** Whether the download runs, or will continue without another tap on Download or Resume. */
export function isInQueue(asset: ModelAsset): boolean {
  return isTransferring(asset) || (asset.state === 'paused' && asset.pauseReason !== 'user');
}

/** The bytes still missing, plus 10%. */
export function getRequiredStorageBytes(missingBytes: number): number {
  return missingBytes + Math.ceil(missingBytes / 10);
}
