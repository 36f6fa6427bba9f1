import type { SharedFile, ShareSheet } from '../../src/services/shareSheet';
import type { FakeDisk } from './createFakeDisk';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
}

export function createFakeShareSheet(disk: FakeDisk): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
    async shareFile(file) {
      shareSheet.sharedFiles.push({ ...file, bytes: disk.readFile(disk.getPath(file.uri)) });
    },
  };
  return shareSheet;
}
