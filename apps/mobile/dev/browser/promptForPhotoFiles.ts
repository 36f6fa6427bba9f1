import { parse } from 'exifr';

import type { ImageSize } from '../../src/services/imageProcessor';
import type { FakeLibraryPhoto } from '../fakes/createFakePhotoLibrary';

/** An image element knows its size from the header, before any pixel is decoded. */
function readImageSize(file: File): Promise<ImageSize> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () => {
      URL.revokeObjectURL(image.src);
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    };
    image.src = URL.createObjectURL(file);
  });
}

async function readExifDateTime(bytes: Uint8Array): Promise<string | null> {
  // exifr rejects formats that it does not know, which is the same as having no date.
  const tags: unknown = await parse(bytes, { reviveValues: false }).catch(() => undefined);
  return (tags as { DateTimeOriginal?: string } | undefined)?.DateTimeOriginal ?? null;
}

async function readPhotoFile(file: File): Promise<FakeLibraryPhoto> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const exifDateTime = await readExifDateTime(bytes);
  return { ...(await readImageSize(file)), bytes, exifDateTime, fileName: file.name };
}

/** Stands in for the system photo picker, so that real files can go through the real flow. */
export async function promptForPhotoFiles(selectionLimit: number): Promise<FakeLibraryPhoto[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = selectionLimit > 1;
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], readPhotoFile));
}
