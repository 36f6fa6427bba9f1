import { BEST_SPEED, zip } from 'react-native-zip-archive';

import type { Archiver } from '../services/archiver';

/** react-native-zip-archive takes decoded paths, not URIs. */
const toPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function createArchiverAdapter(): Archiver {
  return {
    async createArchive(directoryUri, archiveUri, { signal } = {}) {
      await zip(toPath(directoryUri), toPath(archiveUri), { compressionLevel: BEST_SPEED, signal });
    },
  };
}
