import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ModelFileStore } from '../services/modelFileStore';
import { convertUriToPath } from './convertUriToPath';

export function createModelFileStoreAdapter(): ModelFileStore {
  const directory = new Directory(Paths.document, 'models');
  const getFile = (name: string): File => new File(directory, name);

  return {
    async prepareDirectory() {
      const { mkdir } = await import('@dr.pogodin/react-native-fs');
      // Android ignores the option; its backup rules leave the directory out.
      await mkdir(convertUriToPath(directory.uri), { NSURLIsExcludedFromBackupKey: true });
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
      return hash(convertUriToPath(getFile(name).uri), 'sha256');
    },
    renameFile: (name, newName) => getFile(name).rename(newName),
    deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}
