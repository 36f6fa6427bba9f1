import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ModelFileStore } from '../services/modelFileStore';

/** react-native-fs removes the `file://` scheme but does not percent-decode. */
function getDecodedPath({ uri }: Directory | File): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function createModelFileStoreAdapter(): ModelFileStore {
  const directory = new Directory(Paths.document, 'models');
  const getFile = (name: string): File => new File(directory, name);

  return {
    async prepareDirectory() {
      const { mkdir } = await import('@dr.pogodin/react-native-fs');
      // Android ignores the option; its backup rules leave the directory out.
      await mkdir(getDecodedPath(directory), { NSURLIsExcludedFromBackupKey: true });
    },
    getUri: (name) => getFile(name).uri,
    getFileSize(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },
    openAppender(name) {
      const file = getFile(name);
      if (!file.exists) file.create();
      const handle = file.open(FileMode.Append);
      return { append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    async computeSha256(name) {
      const { hash } = await import('@dr.pogodin/react-native-fs');
      return hash(getDecodedPath(getFile(name)), 'sha256');
    },
    renameFile: (name, newName) => getFile(name).rename(newName),
    deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}
