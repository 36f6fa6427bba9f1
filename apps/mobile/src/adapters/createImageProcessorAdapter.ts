import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import {
  getRenderedSize,
  ImageDecodeError,
  type ImageProcessor,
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

async function transformImage(source: ImageRef, options: JpegOptions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (options.crop) {
      const { x, y, width, height } = options.crop;
      context.crop({ originX: x, originY: y, width, height });
    }
    if (options.rotationDegrees) context.rotate(options.rotationDegrees);
    if (options.isFlippedHorizontally) context.flip('horizontal');
    return await context.resize(getRenderedSize(source, options)).renderAsync();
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
