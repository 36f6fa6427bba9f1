import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, ArchiveOptions, Archiver } from '../../src/services/archiver';
import type { FakeDisk } from './createFakeDisk';

export interface FakeArchiver extends Archiver {
  /** Makes each call stop at half of its progress until it is aborted. */
  isStalled: boolean;
}

export function createFakeArchiver(disk: FakeDisk): FakeArchiver {
  const readArchive = (uri: string): Uint8Array => disk.readFile(disk.getPath(uri));

  async function reportProgress({ signal, onProgress }: ArchiveOptions): Promise<void> {
    if (!onProgress) return;
    onProgress(0.5);
    if (archiver.isStalled) {
      await new Promise((_, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('Operation cancelled')));
      });
    }
  }

  const archiver: FakeArchiver = {
    isStalled: false,
    async createArchive(directoryUri, archiveUri, options = {}) {
      await reportProgress(options);
      const directoryPath = disk.getPath(directoryUri);
      const files = disk
        .listPaths(directoryPath)
        .map((path) => [path.slice(directoryPath.length + 1), disk.readFile(path)] as const);
      disk.writeFile(disk.getPath(archiveUri), zipSync(Object.fromEntries(files), { level: 0 }));
    },
    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(readArchive(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archiveUri, directoryUri, { entryPaths, ...options } = {}) {
      const files = unzipSync(readArchive(archiveUri), {
        filter: ({ name }) => !name.endsWith('/') && (entryPaths?.includes(name) ?? true),
      });
      for (const [path, bytes] of Object.entries(files)) {
        disk.writeFile(`${disk.getPath(directoryUri)}/${path}`, bytes);
      }
      await reportProgress(options);
    },
  };
  return archiver;
}
