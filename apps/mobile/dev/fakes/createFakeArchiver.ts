import { zipSync } from 'fflate';

import type { Archiver } from '../../src/services/archiver';
import type { FakeDisk } from './createFakeDisk';

export function createFakeArchiver(disk: FakeDisk): Archiver {
  return {
    async createArchive(directoryUri, archiveUri) {
      const directoryPath = disk.getPath(directoryUri);
      const files = disk
        .listPaths(directoryPath)
        .map((path) => [path.slice(directoryPath.length + 1), disk.readFile(path)] as const);
      disk.writeFile(disk.getPath(archiveUri), zipSync(Object.fromEntries(files), { level: 0 }));
    },
  };
}
