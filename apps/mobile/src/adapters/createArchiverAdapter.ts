import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '../services/archiver';

/** react-native-zip-archive takes decoded paths, not URIs. */
const toPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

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
      runNativeTask(() => zip([toPath(directoryUri)], toPath(archiveUri), BEST_SPEED), options),
    listEntries: (archiveUri) => listContents(toPath(archiveUri)),
    extractArchive: (archiveUri, directoryUri, { entryPaths, ...options } = {}) =>
      runNativeTask(
        () => unzip(toPath(archiveUri), toPath(directoryUri), { entries: entryPaths }),
        options,
      ),
  };
}
