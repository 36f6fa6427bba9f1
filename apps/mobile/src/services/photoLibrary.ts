import type { ImageFile } from './imageProcessor';

/** A temporary copy of a library photo. Its size comes from the file header; 0 or less if unknown. */
export interface PickedPhoto extends ImageFile {
  fileName: string | null;
  /** The EXIF `DateTimeOriginal` tag as stored: `YYYY:MM:DD HH:MM:SS`, with no time zone. */
  exifDateTime: string | null;
}

export interface PhotoLibrary {
  /** Resolves with an empty array when the user cancels. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns, once, a selection that was completed while Android had destroyed the activity. */
  takeInterruptedSelection(): Promise<PickedPhoto[]>;
}
