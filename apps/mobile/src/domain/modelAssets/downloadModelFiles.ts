import type { ModelFileStore } from '../../services/modelFileStore';
import { type ModelHub, ModelHubError } from '../../services/modelHub';
import type { DeviceInfo } from '../../services/deviceInfo';
import { throwIfAborted } from '../operations/abortError';
import { waitForDelay } from '../operations/waitForDelay';
import { getRequiredStorageBytes } from './modelAsset';
import { ModelDownloadError } from './modelDownloadError';
import type { ModelDefinition, ModelFile } from './modelManifest';
import {
  getModelBytes,
  getPartialBytes,
  getPartialName,
  getStoredBytes,
  listUnverifiedFiles,
} from './storedModelFiles';

/** A response stream has no backpressure on the phone, so this is what bounds memory. */
const RANGE_BYTES = 16 * 1024 * 1024;

/** The wait after each consecutive request that delivered no byte. One more such request fails. */
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

export interface DownloadContext {
  deviceInfo: DeviceInfo;
  modelFiles: ModelFileStore;
  modelHub: ModelHub;
}

interface Download {
  model: ModelDefinition;
  onBytesStored: (byteCount: number) => void;
  signal: AbortSignal;
}

async function checkStorage(context: DownloadContext, model: ModelDefinition): Promise<void> {
  const missingBytes = getModelBytes(model) - getStoredBytes(context.modelFiles, model);
  const requiredBytes = getRequiredStorageBytes(missingBytes);
  const freeBytes = await context.deviceInfo.getFreeStorageBytes();
  if (freeBytes < requiredBytes) {
    throw new ModelDownloadError(
      'insufficientStorage',
      `Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`,
    );
  }
}

/** Appends what one request delivers. A lost connection is not an error: the caller resumes. */
async function appendRange(
  { modelFiles, modelHub }: DownloadContext,
  { model, onBytesStored, signal }: Download,
  file: ModelFile,
  startByte: number,
): Promise<void> {
  const request = {
    repo: model.repo,
    revision: model.revision,
    fileName: file.name,
    fileBytes: file.bytes,
    startByte,
    endByte: Math.min(startByte + RANGE_BYTES, file.bytes) - 1,
  };
  const appender = modelFiles.openAppender(getPartialName(file));
  const storeChunk = (chunk: Uint8Array): void => {
    appender.append(chunk);
    onBytesStored(chunk.length);
  };
  try {
    await modelHub.readRange(request, storeChunk, signal);
  } catch (error) {
    if (!(error instanceof ModelHubError && error.reason === 'connection')) throw error;
  } finally {
    appender.close();
  }
}

async function downloadFile(
  context: DownloadContext,
  download: Download,
  file: ModelFile,
): Promise<void> {
  let startByte = getPartialBytes(context.modelFiles, file);
  let retryCount = 0;
  while (startByte < file.bytes) {
    throwIfAborted(download.signal);
    await appendRange(context, download, file, startByte);
    throwIfAborted(download.signal);

    const storedBytes = getPartialBytes(context.modelFiles, file);
    if (storedBytes > startByte) {
      startByte = storedBytes;
      retryCount = 0;
      continue;
    }
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (delayMs === undefined) {
      throw new ModelDownloadError(
        'connection',
        `No bytes received: file=${file.name}, startByte=${startByte}, retryCount=${retryCount}`,
      );
    }
    retryCount += 1;
    await waitForDelay(delayMs, download.signal);
  }
}

/** Completes the model's partial files, continuing from the bytes that are already stored. */
export async function downloadModelFiles(
  context: DownloadContext,
  download: Download,
): Promise<void> {
  await checkStorage(context, download.model);
  await context.modelFiles.prepareDirectory();
  for (const file of listUnverifiedFiles(context.modelFiles, download.model)) {
    await downloadFile(context, download, file);
  }
}
