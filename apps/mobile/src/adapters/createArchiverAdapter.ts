import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '../services/archiver';
import { convertUriToPath } from './convertUriToPath';

/** The library's own `signal` option is not used: it rejects while native code is still writing. */
async function runNativeTask(
  startTask: () => Promise<unknown>,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const cancelTask = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelTask);
  try {
    await startTask();
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    subscription.remove();
  }
}

export function createArchiverAdapter(): Archiver {
  return {
    // Both forms of `zip` archive a directory's contents, but iOS can cancel only the array form.
    createArchive: (directoryUri, archiveUri, options = {}) =>
      runNativeTask(
        () => zip([convertUriToPath(directoryUri)], convertUriToPath(archiveUri), BEST_SPEED),
        options,
      ),
    listEntries: (archiveUri) => listContents(convertUriToPath(archiveUri)),
    extractArchive: (archiveUri, directoryUri, { entryPaths, ...options } = {}) =>
      runNativeTask(
        () =>
          unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri), {
            entries: entryPaths,
          }),
        options,
      ),
  };
}
