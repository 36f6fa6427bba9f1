import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Directory } from 'expo-file-system';

import { createCacheCleanerAdapter } from './createCacheCleanerAdapter';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: {} }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));

const ENTRY_NAMES = ['Camera', 'com.apple.metal', 'ImagePicker', 'Snapshots'];

let deletedCacheNames;
beforeEach(() => {
  jest.clearAllMocks();
  deletedCacheNames = [];
  Directory.mockReturnValue({
    list: () => ENTRY_NAMES.map((name) => ({ name, delete: () => deletedCacheNames.push(name) })),
  });
  readDir.mockResolvedValue(ENTRY_NAMES.map((name) => ({ name, path: `/tmp/${name}` })));
});

test("deletes every cache entry but the system's", async () => {
  await createCacheCleanerAdapter().clearCaches();

  expect(deletedCacheNames).toEqual(['Camera', 'ImagePicker']);
});

test("deletes every entry of iOS's temporary directory but the system's", async () => {
  await createCacheCleanerAdapter().clearCaches();

  expect(unlink.mock.calls.flat()).toEqual(['/tmp/Camera', '/tmp/ImagePicker']);
});
