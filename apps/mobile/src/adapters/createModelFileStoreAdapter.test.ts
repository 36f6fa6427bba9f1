import { hash, mkdir } from '@dr.pogodin/react-native-fs';

import { createModelFileStoreAdapter } from './createModelFileStoreAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({ hash: jest.fn(), mkdir: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MissingEntry {
    exists = false;
    size = 0;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return {
    Directory: MissingEntry,
    File: MissingEntry,
    Paths: { document: { uri: 'file:///My%20App' } },
  };
});

test('the models directory is excluded from the backup', async () => {
  await createModelFileStoreAdapter().prepareDirectory();

  expect(mkdir).toHaveBeenCalledWith('/My App/models', { NSURLIsExcludedFromBackupKey: true });
});

test('the digest is computed natively from the decoded path', async () => {
  await createModelFileStoreAdapter().computeSha256('a.gguf');

  expect(hash).toHaveBeenCalledWith('/My App/models/a.gguf', 'sha256');
});

test('a missing file has no size, although the library reports 0', () => {
  expect(createModelFileStoreAdapter().getFileSize('a.gguf')).toBeNull();
});
