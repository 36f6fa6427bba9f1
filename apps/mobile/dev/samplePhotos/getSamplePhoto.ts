import encodedPhotos from './samplePhotos.json';

export interface SamplePhoto {
  /** A JPEG of `width` by `height` pixels. */
  bytes: Uint8Array;
  /** A JPEG of 256 by 192 pixels. */
  thumbnailBytes: Uint8Array;
  width: number;
  height: number;
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/**
 * Returns one of our own illustrations, which `npm run generate:sample-photos` renders.
 * `front` has five variants, `other` (a sore on a cheek) three, and the remaining views two, each
 * oldest first. `variantIndex` wraps around, and -1 is the newest.
 */
export function getSamplePhoto(
  photoView: keyof typeof encodedPhotos,
  variantIndex = -1,
): SamplePhoto {
  const variants = encodedPhotos[photoView];
  const variant = variants.at(variantIndex % variants.length);
  if (!variant) {
    throw new Error(`No sample photo: photoView=${photoView}, variantIndex=${variantIndex}`);
  }
  return {
    bytes: decodeBase64(variant.photo),
    thumbnailBytes: decodeBase64(variant.thumbnail),
    width: 720,
    height: 540,
  };
}
