import { createActor, type SnapshotFrom } from 'xstate';

import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createWakeLock } from '../operations/wakeLock';
import { createModelTransfer, type TransferContext } from './createModelTransfer';
import {
  isInQueue,
  isTransferring,
  type ModelAsset,
  type ModelAssets,
  type PauseReason,
  type ReadyModel,
} from './modelAsset';
import { modelDownloadMachine } from './modelDownloadMachine';
import {
  MODEL_KINDS,
  MODEL_MANIFEST,
  type ModelDefinition,
  type ModelKind,
  type ModelManifest,
} from './modelManifest';
import { deleteModelFiles, getModelBytes } from './storedModelFiles';

const MIN_MEMORY_BYTES = 5e9;

/** The one download queue of all windows. */
export interface ModelAssetController extends SnapshotSource<ModelAssets> {
  /** Null unless every file of the model is verified. */
  getReadyModel(kind: ModelKind): ReadyModel | null;
  hasEnoughMemory(): boolean;
  /** Starts, resumes or retries. On cellular data the download waits for `confirmCellular`. */
  downloadModel(kind: ModelKind): void;
  /** Allows cellular data until the queue is empty. */
  confirmCellular(): void;
  pauseDownload(kind: ModelKind): void;
  /** Stops any download of the model and deletes its files. */
  deleteModel(kind: ModelKind): void;
  /** Stops all downloads and deletes the files of every model that is not ready. */
  reset(): void;
}

type ControllerContext = TransferContext &
  Pick<DomainContext, 'appLifecycle' | 'keepAwake' | 'networkMonitor'>;

function createModelAsset(
  model: ModelDefinition,
  { value, context }: SnapshotFrom<typeof modelDownloadMachine>,
): ModelAsset {
  const { storedBytes, remainingSeconds, pauseReason, failureReason } = context;
  const bytes = getModelBytes(model);
  const progress = storedBytes / bytes;
  return {
    ...model,
    state: value,
    bytes,
    storedBytes,
    progress,
    remainingSeconds,
    pauseReason,
    failureReason,
  };
}

export function createModelAssetController(
  context: ControllerContext,
  manifest: ModelManifest = MODEL_MANIFEST,
): ModelAssetController {
  const { appLifecycle, deviceInfo, keepAwake, modelFiles, networkMonitor } = context;
  const actors = {
    vision: createActor(modelDownloadMachine, {
      input: createModelTransfer(context, manifest.vision),
    }),
    text: createActor(modelDownloadMachine, { input: createModelTransfer(context, manifest.text) }),
  };
  const getAsset = (kind: ModelKind): ModelAsset =>
    createModelAsset(manifest[kind], actors[kind].getSnapshot());
  const store = createSnapshotStore({ vision: getAsset('vision'), text: getAsset('text') });
  const wakeLock = createWakeLock(keepAwake, 'modelDownload');
  let isCellularConfirmed = false;

  function getPauseReason(asset: ModelAsset, isFirstInQueue: boolean): PauseReason | null {
    if (!isFirstInQueue) return 'queued';
    // Only the verification is left, which needs no network.
    if (asset.storedBytes === asset.bytes) return null;
    if (appLifecycle.getState() === 'background') return 'background';
    const connectionType = networkMonitor.getConnectionType() ?? 'offline';
    if (connectionType === 'offline') return 'offline';
    return connectionType === 'cellular' && !isCellularConfirmed ? 'cellular' : null;
  }

  /** Runs one model at a time, since the hub stalls on parallel connections. Idempotent. */
  function updateQueue(): void {
    const queuedAssets = MODEL_KINDS.map(getAsset).filter(isInQueue);
    const firstAsset = queuedAssets.find(isTransferring) ?? queuedAssets[0];
    if (!firstAsset) isCellularConfirmed = false;

    for (const asset of queuedAssets) {
      const reason = getPauseReason(asset, asset === firstAsset);
      if (reason === asset.pauseReason) continue;
      actors[asset.kind].send(reason ? { type: 'pause', reason } : { type: 'start' });
    }
  }

  function hasEnoughMemory(): boolean {
    const memoryBytes = deviceInfo.getTotalMemoryBytes();
    return memoryBytes === null || memoryBytes >= MIN_MEMORY_BYTES;
  }

  function deleteModel(kind: ModelKind): void {
    try {
      deleteModelFiles(modelFiles, manifest[kind]);
    } finally {
      actors[kind].send({ type: 'filesDeleted' });
    }
  }

  for (const kind of MODEL_KINDS) {
    actors[kind].start().subscribe(() => {
      store.setSnapshot({ ...store.getSnapshot(), [kind]: getAsset(kind) });
      updateQueue();
      wakeLock.setIsHeld(MODEL_KINDS.map(getAsset).some(isTransferring));
    });
  }
  appLifecycle.subscribe(updateQueue);
  networkMonitor.subscribe(updateQueue);
  if (MODEL_KINDS.some((kind) => getAsset(kind).storedBytes > 0)) {
    // iOS can clear the backup exclusion, so each launch sets it again. The next launch is the retry.
    modelFiles.prepareDirectory().catch(() => undefined);
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    hasEnoughMemory,
    deleteModel,
    getReadyModel(kind) {
      const { id, state, files } = getAsset(kind);
      if (state !== 'ready') return null;
      const [weights, projector] = files;
      return {
        id,
        weightsUri: modelFiles.getUri(weights.name),
        projectorUri: projector ? modelFiles.getUri(projector.name) : null,
      };
    },
    downloadModel(kind) {
      if (hasEnoughMemory()) actors[kind].send({ type: 'enqueue' });
    },
    confirmCellular() {
      isCellularConfirmed = true;
      updateQueue();
    },
    pauseDownload: (kind) => actors[kind].send({ type: 'pause', reason: 'user' }),
    reset() {
      for (const kind of MODEL_KINDS) {
        if (getAsset(kind).state !== 'ready') deleteModel(kind);
      }
    },
  };
}
