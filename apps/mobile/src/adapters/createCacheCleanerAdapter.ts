import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { CacheCleaner } from '../services/cacheCleaner';

/** iOS owns these entries and can refuse to delete them. They hold none of the journal. */
const SYSTEM_ENTRY_PATTERN = /^(com\.apple\.|Snapshots$)/;

export function createCacheCleanerAdapter(): CacheCleaner {
  return {
    async clearCaches() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
      for (const entry of new Directory(Paths.cache).list()) {
        if (!SYSTEM_ENTRY_PATTERN.test(entry.name)) entry.delete();
      }
      if (Platform.OS === 'ios') await clearIosTemporaryDirectory();
    },
  };
}

/** expo-file-system has no constant for tmp/. */
async function clearIosTemporaryDirectory(): Promise<void> {
  const { readDir, TemporaryDirectoryPath, unlink } = await import('@dr.pogodin/react-native-fs');
  for (const { name, path } of await readDir(TemporaryDirectoryPath)) {
    if (!SYSTEM_ENTRY_PATTERN.test(name)) await unlink(path);
  }
}
