import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDocumentPickerAdapter } from './createDocumentPickerAdapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
}));

const picker = createDocumentPickerAdapter();
const createEntry = (name, size) => ({ uri: `content://${name}`, name, size, delete: jest.fn() });

afterEach(() => jest.restoreAllMocks());

/** Saves a 100-byte file into a directory where the copy shows up as `copy`. */
async function saveFile(existingEntry, copy) {
  const entries = [existingEntry];
  Directory.pickDirectoryAsync.mockResolvedValue({ list: () => entries });
  File.mockReturnValue({ name: 'new.zip', size: 100, copy: async () => entries.push(copy) });
  await (await picker.pickDirectory()).saveFile('file:///new.zip');
}

test('confirms a save by finding the complete copy', async () => {
  await expect(saveFile(createEntry('a', 5), createEntry('new.zip', 100))).resolves.toBeUndefined();
});

test('rejects a short copy and deletes only that copy', async () => {
  const olderBackup = createEntry('old.zip', 100);
  const copy = createEntry('new.zip', 40);

  await expect(saveFile(olderBackup, copy)).rejects.toThrow('No complete copy');

  expect(copy.delete).toHaveBeenCalled();
  expect(olderBackup.delete).not.toHaveBeenCalled();
});

test.each(['File picking was cancelled by the user', 'The file picker was cancelled by the user'])(
  'returns no directory after "%s"',
  async (message) => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));

    expect(await picker.pickDirectory()).toBeNull();
  },
);

test('returns no file when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFile()).toBeNull();
});

test.each([
  ['ios', 'move'],
  ['android', 'copy'],
])('on %s, imports the picked file with %s', async (platform, expectedMethod) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked://a', size: 100 }] });
  const calls = [];
  File.mockReturnValue({ move: () => calls.push('move'), copy: () => calls.push('copy') });

  await (await picker.pickFile()).importTo('file:///a.zip');

  expect(calls).toEqual([expectedMethod]);
});
