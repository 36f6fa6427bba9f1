import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services/fileStore';

export function createFileStoreAdapter(rootName: 'document' | 'cache'): FileStore {
  const root = Paths[rootName];
  const getFile = (path: string): File => new File(root, path);
  const getDirectory = (path: string): Directory => new Directory(root, path);
  const createDirectory = (directory: Directory): void =>
    directory.create({ intermediates: true, idempotent: true });

  function prepareDestination(path: string): File {
    const file = getFile(path);
    createDirectory(file.parentDirectory);
    return file;
  }

  return {
    getUri: (path) => Paths.join(root, path),
    hasFile: (path) => getFile(path).exists,
    getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listDirectory(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return [];
      return directory
        .list()
        .map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
    },
    createDirectory: (path) => createDirectory(getDirectory(path)),
    copyFile: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    readText: async (path) => getFile(path).text(),
    writeText: (path, text) => prepareDestination(path).write(text),
    deletePath(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
    },
  };
}
