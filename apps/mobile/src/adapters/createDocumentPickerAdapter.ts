import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../services/documentPicker';

/** The two platforms' error codes differ, but both messages contain this. */
const CANCELLATION_MESSAGE = 'cancelled by the user';

export function createDocumentPickerAdapter(): DocumentPicker {
  return {
    async pickFile() {
      // No type filter, because providers label zip files inconsistently. The picker's own cache
      // copy is off, because Android makes it on the main thread.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      return {
        size: asset.size ?? null,
        importTo(destinationUri) {
          const source = new File(asset.uri);
          const destination = new File(destinationUri);
          // iOS hands over a temporary copy. Android hands over the user's own file.
          return Platform.OS === 'ios' ? source.move(destination) : source.copy(destination);
        },
      };
    },
    async pickDirectory() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { saveFile: (sourceUri) => copyAndVerifyFile(new File(sourceUri), directory) };
      } catch (error) {
        if (error instanceof Error && error.message.includes(CANCELLATION_MESSAGE)) return null;
        throw error;
      }
    },
  };
}

async function copyAndVerifyFile(source: File, directory: Directory): Promise<void> {
  // Android's content URIs need not contain the file name, so the copy is found as a new entry.
  const previousUris = new Set(directory.list().map(({ uri }) => uri));
  const listNewEntries = (): (Directory | File)[] =>
    directory.list().filter(({ uri }) => !previousUris.has(uri));

  try {
    await source.copy(directory);
    if (!listNewEntries().some(({ size }) => size === source.size)) {
      throw new Error(`No complete copy in the picked directory: expectedSize=${source.size}`);
    }
  } catch (error) {
    // A partial copy would pass for a complete one.
    for (const entry of listNewEntries()) if (entry.name.endsWith(source.name)) entry.delete();
    throw error;
  }
}
