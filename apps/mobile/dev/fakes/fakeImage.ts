import { decode, encode } from 'jpeg-js';

import type { ImageSize } from '../../src/services/imageProcessor';

/** RGBA pixels that stand for an image of `nominalSize`, which can be far larger than they are. */
export interface FakeImage extends ImageSize {
  data: Uint8Array;
  nominalSize: ImageSize;
}

/** A real JPEG of the pixels, with the nominal size in a comment. */
export function encodeFakeImage({ width, height, data, nominalSize }: FakeImage): Uint8Array {
  const image = { width, height, data, comments: [JSON.stringify(nominalSize)] };
  return encode(image, 90).data;
}

/** Accepts any JPEG. Without a comment, its nominal size is its real size. */
export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  const { width, height, data, comments } = decode(bytes, { useTArray: true });
  const nominalSize = comments?.[0] ? (JSON.parse(comments[0]) as ImageSize) : { width, height };
  return { width, height, data, nominalSize };
}

/** A small, sharp, evenly lit JPEG that the fake image processor treats as being `nominalSize`. */
export function createFakeJpeg(nominalSize: ImageSize): Uint8Array {
  const edgeLength = 16;
  const data = Uint8Array.from({ length: edgeLength * edgeLength * 4 }, (_, byteIndex) =>
    Math.floor(byteIndex / 8) % 2 === 0 ? 90 : 170,
  );
  return encodeFakeImage({ width: edgeLength, height: edgeLength, data, nominalSize });
}
