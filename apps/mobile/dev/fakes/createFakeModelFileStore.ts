import { strFromU8, strToU8 } from 'fflate';

import { MODEL_MANIFEST, type ModelKind } from '../../src/domain/modelAssets/modelManifest';
import { getPartialName } from '../../src/domain/modelAssets/storedModelFiles';
import type { ModelFileStore } from '../../src/services/modelFileStore';
import type { FakeDisk } from './createFakeDisk';

export interface FakeModelFileStore extends ModelFileStore {
  /** Makes every digest differ from the manifest's. */
  isCorrupt: boolean;
  hashDurationMs: number;
  /** Stores verified files. Call it before the app starts, which reads the directory once. */
  installModels(kinds: readonly ModelKind[]): void;
  /** Stores the start of the weights, as a killed download leaves it. */
  installPartialModel(kind: ModelKind, storedBytes: number): void;
}

/** The models are gigabytes, so each file on the fake disk holds only its size, as text. */
export function createFakeModelFileStore(disk: FakeDisk): FakeModelFileStore {
  const getPath = (name: string): string => `documents/models/${name}`;
  const setFileSize = (name: string, bytes: number): void =>
    disk.writeFile(getPath(name), strToU8(String(bytes)));

  const store: FakeModelFileStore = {
    isCorrupt: false,
    hashDurationMs: 1500,
    installModels(kinds) {
      for (const file of kinds.flatMap((kind) => MODEL_MANIFEST[kind].files)) {
        setFileSize(file.name, file.bytes);
      }
    },
    installPartialModel: (kind, storedBytes) =>
      setFileSize(getPartialName(MODEL_MANIFEST[kind].files[0]), storedBytes),
    prepareDirectory: async () => undefined,
    getUri: (name) => disk.getUri(getPath(name)),
    getFileSize: (name) =>
      disk.hasFile(getPath(name)) ? Number(strFromU8(disk.readFile(getPath(name)))) : null,
    openAppender: (name) => ({
      append: (bytes) => setFileSize(name, (store.getFileSize(name) ?? 0) + bytes.length),
      close: () => undefined,
    }),
    async computeSha256(name) {
      await new Promise((resolve) => setTimeout(resolve, store.hashDurationMs));
      const file = Object.values(MODEL_MANIFEST)
        .flatMap((model) => model.files)
        .find((candidate) => getPartialName(candidate) === name);
      if (!file || store.isCorrupt || file.bytes !== store.getFileSize(name)) return '0'.repeat(64);
      return file.sha256;
    },
    renameFile(name, newName) {
      disk.writeFile(getPath(newName), disk.readFile(getPath(name)));
      disk.deleteFile(getPath(name));
    },
    deleteFile(name) {
      if (disk.hasFile(getPath(name))) disk.deleteFile(getPath(name));
    },
  };
  return store;
}
