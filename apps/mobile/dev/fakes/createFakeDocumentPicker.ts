import type { DocumentPicker } from '../../src/services/documentPicker';
import type { FakeDisk } from './createFakeDisk';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The files in the user's directory, outside the app. `pickFile` picks the last one. */
  files: { name: string; bytes: Uint8Array }[];
  isCancelling: boolean;
  /** The error with which saving into the picked directory rejects. */
  saveError: Error | null;
}

export function createFakeDocumentPicker(disk: FakeDisk): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    files: [],
    isCancelling: false,
    saveError: null,
    async pickFile() {
      const file = picker.files.at(-1);
      if (!file || picker.isCancelling) return null;
      return {
        size: file.bytes.length,
        importTo: async (uri) => disk.writeFile(disk.getPath(uri), file.bytes),
      };
    },
    async pickDirectory() {
      if (picker.isCancelling) return null;
      return {
        async saveFile(sourceUri) {
          if (picker.saveError) throw picker.saveError;
          const path = disk.getPath(sourceUri);
          const name = path.slice(path.lastIndexOf('/') + 1);
          picker.files.push({ name, bytes: disk.readFile(path) });
        },
      };
    },
  };
  return picker;
}
