import type { ModelFileStore } from '../../services/modelFileStore';
import { throwIfAborted } from '../operations/abortError';
import { ModelDownloadError } from './modelDownloadError';
import type { ModelDefinition } from './modelManifest';
import { getPartialName, listUnverifiedFiles } from './storedModelFiles';

/** Gives each complete file its final name. A file with a wrong digest is deleted, so Retry replaces it. */
export async function verifyModelFiles(
  store: ModelFileStore,
  model: ModelDefinition,
  signal: AbortSignal,
): Promise<void> {
  for (const file of listUnverifiedFiles(store, model)) {
    const partialName = getPartialName(file);
    const sha256 = await store.computeSha256(partialName);
    throwIfAborted(signal);
    if (sha256 !== file.sha256) {
      store.deleteFile(partialName);
      throw new ModelDownloadError(
        'digestMismatch',
        `Model digest mismatch: file=${file.name}, expectedSha256=${file.sha256}, actualSha256=${sha256}`,
      );
    }
    store.deleteFile(file.name);
    store.renameFile(partialName, file.name);
  }
}
