export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

/** A rectangle in pixels of the upright source image. */
export interface PixelRect extends ImageSize {
  x: number;
  y: number;
}

/** Applied to the upright source image in this order: crop, rotation, flip, downscale. */
export interface JpegOptions {
  crop?: PixelRect;
  /** Clockwise. */
  rotationDegrees?: 90 | 180 | 270;
  isFlippedHorizontally?: boolean;
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export class ImageDecodeError extends Error {
  override readonly name = 'ImageDecodeError';
}

export interface ImageProcessor {
  /**
   * Writes an upright JPEG without metadata to a temporary file, which the caller moves or deletes.
   * Rejects with `ImageDecodeError` when `sourceUri` is missing or is not a readable image.
   */
  renderJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
}

/** Scales `size` down, keeping its aspect ratio, until its long edge is at most `maxLongEdge`. */
function limitLongEdge({ width, height }: ImageSize, maxLongEdge: number): ImageSize {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The size that `renderJpeg` produces from an upright source image of `sourceSize`. */
export function getRenderedSize(sourceSize: ImageSize, options: JpegOptions): ImageSize {
  const { width, height } = options.crop ?? sourceSize;
  const isQuarterTurn = options.rotationDegrees === 90 || options.rotationDegrees === 270;
  const rotatedSize = isQuarterTurn ? { width: height, height: width } : { width, height };
  return limitLongEdge(rotatedSize, options.maxLongEdge);
}
