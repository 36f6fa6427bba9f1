import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import {
  getRenderedSize,
  ImageDecodeError,
  type ImageProcessor,
  type ImageSize,
  type JpegOptions,
} from '../services/imageProcessor';

/**
 * Loading applies the EXIF or HEIC orientation exactly once, through UIKit on iOS and Glide on
 * Android, so no rotation is added here.
 */
async function loadUprightImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new ImageDecodeError(`Image decoding failed: sourceUri=${sourceUri}`, { cause });
  } finally {
    context.release();
  }
}

/**
 * Android resizes bilinearly, which skips pixels when it shrinks by more than half. That aliases
 * thumbnails and keeps sensor noise, which the quality advice would take for sharpness.
 */
function listResizeSteps(sourceSize: ImageSize, options: JpegOptions): ImageSize[] {
  const { width, height } = options.crop ?? sourceSize;
  const steps = [getRenderedSize(sourceSize, options)];
  for (let longEdge = 2 * options.maxLongEdge; longEdge < Math.max(width, height); longEdge *= 2) {
    steps.unshift(getRenderedSize(sourceSize, { ...options, maxLongEdge: longEdge }));
  }
  return steps;
}

async function transformImage(source: ImageRef, options: JpegOptions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (options.crop) {
      const { x, y, width, height } = options.crop;
      context.crop({ originX: x, originY: y, width, height });
    }
    if (options.rotationDegrees) context.rotate(options.rotationDegrees);
    if (options.isFlippedHorizontally) context.flip('horizontal');
    for (const size of listResizeSteps(source, options)) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export function createImageProcessorAdapter(): ImageProcessor {
  return {
    async renderJpeg(sourceUri, options) {
      // Bitmaps take tens of megabytes each, so they are released without waiting for collection.
      const source = await loadUprightImage(sourceUri);
      let result: ImageRef | undefined;
      try {
        result = await transformImage(source, options);
        const { uri, width, height } = await result.saveAsync({
          format: SaveFormat.JPEG,
          compress: options.quality,
        });
        return { uri, width, height };
      } finally {
        result?.release();
        source.release();
      }
    },
  };
}
