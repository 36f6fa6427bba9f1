import { strFromU8, strToU8 } from 'fflate';

import type { DirectoryEntry, FileStore } from '../../src/services/fileStore';
import type { FakeDisk } from './createFakeDisk';

export function createFakeFileStore(disk: FakeDisk, rootPath: string): FileStore {
  const resolvePath = (path: string): string => (path ? `${rootPath}/${path}` : rootPath);

  async function readBytes(path: string): Promise<Uint8Array> {
    return disk.readFile(resolvePath(path));
  }

  async function copyFile(sourceUri: string, path: string): Promise<void> {
    disk.writeFile(resolvePath(path), disk.readFile(disk.getPath(sourceUri)));
  }

  return {
    getUri: (path) => disk.getUri(resolvePath(path)),
    hasFile: (path) => disk.hasFile(resolvePath(path)),
    getFileSize: (path) =>
      disk.hasFile(resolvePath(path)) ? disk.readFile(resolvePath(path)).length : null,
    listDirectory(path) {
      const entries = new Map<string, DirectoryEntry>();
      for (const filePath of disk.listPaths(resolvePath(path))) {
        const [name = '', ...nestedNames] = filePath.slice(resolvePath(path).length + 1).split('/');
        entries.set(name, { name, isDirectory: nestedNames.length > 0 });
      }
      return [...entries.values()];
    },
    // The fake disk has no empty directories: a directory exists while it holds a file.
    createDirectory: () => undefined,
    copyFile,
    async moveFile(sourceUri, path) {
      await copyFile(sourceUri, path);
      disk.deleteFile(disk.getPath(sourceUri));
    },
    readBytes,
    readBase64: async (path) => btoa(strFromU8(await readBytes(path), true)),
    readText: async (path) => strFromU8(await readBytes(path)),
    writeText: (path, text) => disk.writeFile(resolvePath(path), strToU8(text)),
    deletePath(path) {
      const absolutePath = resolvePath(path);
      const filePaths = disk.hasFile(absolutePath) ? [absolutePath] : disk.listPaths(absolutePath);
      for (const filePath of filePaths) disk.deleteFile(filePath);
    },
  };
}
