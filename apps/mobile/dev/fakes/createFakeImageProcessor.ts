import { decode, encode } from 'jpeg-js';

import {
  getRenderedSize,
  ImageDecodeError,
  type ImageProcessor,
  type ImageSize,
  type JpegOptions,
} from '../../src/services/imageProcessor';
import type { FakeDisk } from './createFakeDisk';
import { createFakeJpeg, parseFakeJpeg } from './fakeImage';

export interface FakeImageProcessor extends ImageProcessor {
  requests: (JpegOptions & { sourceUri: string })[];
}

interface RgbaImage extends ImageSize {
  data: Uint8Array;
}

/** Coding JPEGs in JavaScript is slow, so the fake keeps at most this many pixels per edge. */
const MAX_STORED_LONG_EDGE = 256;

function sampleNearestPixels(source: RgbaImage, { width, height }: ImageSize): RgbaImage {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y += 1) {
    const rowOffset = Math.floor((y * source.height) / height) * source.width;
    for (let x = 0; x < width; x += 1) {
      const offset = (rowOffset + Math.floor((x * source.width) / width)) * 4;
      data.set(source.data.subarray(offset, offset + 4), (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** Downsizes real pixels. A crop, rotation or flip changes only the reported size. */
export function createFakeImageProcessor(disk: FakeDisk): FakeImageProcessor {
  const requests: FakeImageProcessor['requests'] = [];

  function readImage(sourceUri: string): { jpeg: Uint8Array; pixels: RgbaImage; size: ImageSize } {
    try {
      const { jpeg, nominalSize } = parseFakeJpeg(disk.readFile(disk.getPath(sourceUri)));
      const pixels = decode(jpeg, { useTArray: true });
      return { jpeg, pixels, size: nominalSize ?? pixels };
    } catch (cause) {
      throw new ImageDecodeError(`Image decoding failed: sourceUri=${sourceUri}`, { cause });
    }
  }

  return {
    requests,
    async renderJpeg(sourceUri, options) {
      requests.push({ sourceUri, ...options });
      const { jpeg, pixels, size } = readImage(sourceUri);
      const maxLongEdge = Math.min(options.maxLongEdge, MAX_STORED_LONG_EDGE);
      const storedSize = getRenderedSize(pixels, { maxLongEdge, quality: options.quality });
      const storedJpeg =
        storedSize.width === pixels.width
          ? jpeg
          : encode(sampleNearestPixels(pixels, storedSize), options.quality * 100).data;

      const renderedSize = getRenderedSize(size, options);
      const path = `cache/ImageManipulator/${requests.length}.jpg`;
      disk.writeFile(path, createFakeJpeg(renderedSize, storedJpeg));
      return { uri: disk.getUri(path), ...renderedSize };
    },
  };
}
