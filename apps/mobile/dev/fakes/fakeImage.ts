// A fake image is a small, real JPEG followed by the size that it stands for, as two 32-bit
// integers. Decoders ignore whatever follows the JPEG's end marker.
import { encode } from 'jpeg-js';

import type { ImageSize } from '../../src/services/imageProcessor';

const SIZE_BYTE_COUNT = 8;
const JPEG_END_MARKER = 0xffd9;
const PATTERN_EDGE_LENGTH = 16;

/** Gray stripes, which the quality check finds sharp and evenly lit. */
function encodeTestPattern(): Uint8Array {
  return encode({
    width: PATTERN_EDGE_LENGTH,
    height: PATTERN_EDGE_LENGTH,
    data: Uint8Array.from({ length: PATTERN_EDGE_LENGTH ** 2 * 4 }, (_, byteIndex) =>
      Math.floor(byteIndex / 8) % 2 === 0 ? 90 : 170,
    ),
  }).data;
}

/** A JPEG that the fake image processor treats as being `nominalSize`, however large that is. */
export function createFakeJpeg(nominalSize: ImageSize, jpeg = encodeTestPattern()): Uint8Array {
  const bytes = new Uint8Array(jpeg.length + SIZE_BYTE_COUNT);
  bytes.set(jpeg);
  const view = new DataView(bytes.buffer);
  view.setUint32(jpeg.length, nominalSize.width);
  view.setUint32(jpeg.length + 4, nominalSize.height);
  return bytes;
}

/** The inverse of `createFakeJpeg`. An ordinary JPEG has no nominal size. */
export function parseFakeJpeg(bytes: Uint8Array): {
  jpeg: Uint8Array;
  nominalSize: ImageSize | null;
} {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint16(bytes.length - 2) === JPEG_END_MARKER)
    return { jpeg: bytes, nominalSize: null };
  const jpegLength = bytes.length - SIZE_BYTE_COUNT;
  return {
    jpeg: bytes.subarray(0, jpegLength),
    nominalSize: { width: view.getUint32(jpegLength), height: view.getUint32(jpegLength + 4) },
  };
}
