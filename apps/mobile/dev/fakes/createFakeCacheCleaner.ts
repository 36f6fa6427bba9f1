import type { CacheCleaner } from '../../src/services/cacheCleaner';
import type { FakeDisk } from './createFakeDisk';

export function createFakeCacheCleaner(disk: FakeDisk): CacheCleaner {
  return {
    async clearCaches() {
      for (const path of disk.listPaths('cache')) disk.deleteFile(path);
    },
  };
}
