import type { DomainContext } from '../domainContext';
import { type DownloadContext, downloadModelFiles } from './downloadModelFiles';
import type { ModelTransfer } from './modelDownloadMachine';
import type { ModelDefinition } from './modelManifest';
import { createProgressReporter } from './progressReporter';
import { getModelBytes, getStoredBytes, listUnverifiedFiles } from './storedModelFiles';
import { verifyModelFiles } from './verifyModelFiles';

export type TransferContext = Pick<DomainContext, 'clock' | 'operations'> & DownloadContext;

export function createModelTransfer(
  context: TransferContext,
  model: ModelDefinition,
): ModelTransfer {
  const { clock, modelFiles, operations } = context;
  return {
    getStoredBytes: () => getStoredBytes(modelFiles, model),
    isVerified: () => listUnverifiedFiles(modelFiles, model).length === 0,
    download: (onProgress, callerSignal) =>
      operations.runOperation(async (signal) => {
        const onBytesStored = createProgressReporter(
          clock,
          { initialBytes: getStoredBytes(modelFiles, model), totalBytes: getModelBytes(model) },
          onProgress,
        );
        await downloadModelFiles(context, { model, onBytesStored, signal });
      }, callerSignal),
    verify: (callerSignal) =>
      operations.runOperation(
        (signal) => verifyModelFiles(modelFiles, model, signal),
        callerSignal,
      ),
  };
}
