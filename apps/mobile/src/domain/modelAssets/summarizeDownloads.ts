import { isInQueue, isTransferring, type ModelAsset } from './modelAsset';

export type DownloadSummary = Pick<
  ModelAsset,
  | 'state'
  | 'bytes'
  | 'storedBytes'
  | 'progress'
  | 'remainingSeconds'
  | 'pauseReason'
  | 'failureReason'
>;

/** Several models as one download, in the state of the model that most needs attention. */
export function summarizeDownloads(assets: readonly ModelAsset[]): DownloadSummary {
  const bytes = assets.reduce((sum, asset) => sum + asset.bytes, 0);
  const storedBytes = assets.reduce((sum, asset) => sum + asset.storedBytes, 0);
  const current =
    assets.find(isTransferring) ??
    assets.find(isInQueue) ??
    assets.find(({ state }) => state === 'failed') ??
    assets.find(({ state }) => state === 'paused') ??
    assets.find(({ state }) => state === 'notDownloaded');

  // The other models are assumed to arrive at the current model's speed.
  const remainingSeconds = current?.remainingSeconds
    ? (current.remainingSeconds * (bytes - storedBytes)) / (current.bytes - current.storedBytes)
    : null;

  return {
    state: current?.state ?? 'ready',
    pauseReason: current?.pauseReason ?? null,
    failureReason: current?.failureReason ?? null,
    bytes,
    storedBytes,
    progress: bytes === 0 ? 1 : storedBytes / bytes,
    remainingSeconds,
  };
}
