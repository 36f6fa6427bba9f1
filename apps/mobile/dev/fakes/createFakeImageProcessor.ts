import {
  getRenderedSize,
  ImageDecodeError,
  type ImageProcessor,
  type JpegOptions,
} from '../../src/services/imageProcessor';
import type { FakeDisk } from './createFakeDisk';
import { decodeFakeImage, encodeFakeImage, type FakeImage } from './fakeImage';

export interface FakeImageProcessor extends ImageProcessor {
  requests: (JpegOptions & { sourceUri: string })[];
}

/** Coding JPEGs in JavaScript is slow, so the fake keeps at most this many pixels per edge. */
const MAX_STORED_LONG_EDGE = 256;

function sampleNearestPixels(
  source: FakeImage,
  maxLongEdge: number,
): Omit<FakeImage, 'nominalSize'> {
  const { width, height } = getRenderedSize(source, { maxLongEdge, quality: 1 });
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

  function readImage(sourceUri: string): FakeImage {
    try {
      return decodeFakeImage(disk.readFile(disk.getPath(sourceUri)));
    } catch (cause) {
      throw new ImageDecodeError(`Image decoding failed: sourceUri=${sourceUri}`, { cause });
    }
  }

  return {
    requests,
    async renderJpeg(sourceUri, options) {
      requests.push({ sourceUri, ...options });
      const source = readImage(sourceUri);
      const nominalSize = getRenderedSize(source.nominalSize, options);
      const pixels = sampleNearestPixels(
        source,
        Math.min(options.maxLongEdge, MAX_STORED_LONG_EDGE),
      );
      const path = `cache/ImageManipulator/${requests.length}.jpg`;
      disk.writeFile(path, encodeFakeImage({ ...pixels, nominalSize }));
      return { uri: disk.getUri(path), ...nominalSize };
    },
  };
}
