import type { PhotoLibrary, PickedPhoto } from '../../src/services/photoLibrary';
import type { FakeDisk } from './createFakeDisk';
import { createFakeJpeg } from './fakeImage';

/** Omitted fields describe a readable 4032 by 3024 photo without a date. */
export type FakeLibraryPhoto = Partial<Omit<PickedPhoto, 'uri'> & { bytes: Uint8Array }>;

export interface FakePhotoLibrary extends PhotoLibrary {
  /** What the user picks next. Empty means that the user cancels. */
  nextSelection: FakeLibraryPhoto[];
  interruptedSelection: FakeLibraryPhoto[];
  /** Opens the picker when `nextSelection` is empty. The preview sets it to a file input. */
  promptUser: (selectionLimit: number) => Promise<FakeLibraryPhoto[]>;
}

export function createFakePhotoLibrary(disk: FakeDisk): FakePhotoLibrary {
  let copyCount = 0;

  function copyToCache({
    width = 4032,
    height = 3024,
    fileName = null,
    exifDateTime = null,
    bytes = createFakeJpeg({ width, height }),
  }: FakeLibraryPhoto): PickedPhoto {
    copyCount += 1;
    const path = `cache/ImagePicker/${copyCount}`;
    disk.writeFile(path, bytes);
    return { uri: disk.getUri(path), width, height, fileName, exifDateTime };
  }

  const library: FakePhotoLibrary = {
    nextSelection: [],
    interruptedSelection: [],
    promptUser: async () => [],
    async pickPhotos(selectionLimit) {
      const queued = library.nextSelection.splice(0);
      const selection = queued.length > 0 ? queued : await library.promptUser(selectionLimit);
      return selection.slice(0, selectionLimit).map(copyToCache);
    },
    takeInterruptedSelection: async () => library.interruptedSelection.splice(0).map(copyToCache),
  };
  return library;
}
