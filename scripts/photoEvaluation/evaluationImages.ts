import sharp, { type Sharp } from 'sharp';
import type { Point } from '../../apps/mobile/src/domain/photoAlignment/similarityTransform';
import {
  ANALYSIS_LONG_EDGE,
  decodeJpeg,
  type RgbaImage,
} from '../../apps/mobile/src/domain/photoPixels/rgbaImage';

/** Fractions of a photo's width, from its top left corner. */
export type ReferencePoint = [x: number, y: number];

/** Where a photo is pasted in a portrait frame. All values are fractions of that frame. */
export interface Placement {
  width: number;
  centerX: number;
  centerY: number;
}

export interface FramedImage {
  image: RgbaImage;
  /** The width of the original photo as a fraction of the width of `image`. */
  photoWidth: number;
  locatePoint: (point: ReferencePoint) => Point;
}

const BLUR_SIGMA_PER_LONG_EDGE = 1 / 200;
const DARKENING_FACTOR = 0.3;
const PORTRAIT_FRAME = { width: 768, height: 1024 };

/** Does with sharp what the phone's image processor does, then decodes as the app does. */
async function decodeForAnalysis(source: Sharp): Promise<RgbaImage> {
  const jpeg = await sharp(await source.toBuffer())
    .resize(ANALYSIS_LONG_EDGE, ANALYSIS_LONG_EDGE, { fit: 'inside' })
    .jpeg({ quality: 90 })
    .toBuffer();
  return decodeJpeg(jpeg);
}

export async function loadOriginal(path: string): Promise<FramedImage> {
  const image = await decodeForAnalysis(sharp(path).autoOrient());
  const centerY = image.height / image.width / 2;
  return { image, photoWidth: 1, locatePoint: ([x, y]) => ({ x: x - 0.5, y: y - centerY }) };
}

export async function loadBlurredCopy(path: string): Promise<RgbaImage> {
  const { width, height } = await sharp(path).metadata();
  return decodeForAnalysis(sharp(path).blur(Math.max(width, height) * BLUR_SIGMA_PER_LONG_EDGE));
}

export function loadDarkenedCopy(path: string): Promise<RgbaImage> {
  return decodeForAnalysis(sharp(path).linear(DARKENING_FACTOR, 0));
}

/** Fades the photo's edge out, since a visible rectangle would itself be aligned. */
function createFeatherMask(width: number, height: number): Buffer {
  const inset = width * 0.04;
  return Buffer.from(`<svg width="${width}" height="${height}">
    <filter id="feather"><feGaussianBlur stdDeviation="${width * 0.025}"/></filter>
    <rect x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}"
      rx="${width * 0.15}" filter="url(#feather)"/>
  </svg>`);
}

/** Imitates a selfie: the photo is small in a portrait frame filled with a blur of itself. */
export async function loadSmallMouthCopy(path: string, placement: Placement): Promise<FramedImage> {
  const original = (await sharp(path).metadata()).autoOrient;
  const width = Math.round(PORTRAIT_FRAME.width * placement.width);
  const height = Math.round((width * original.height) / original.width);
  const left = Math.round(PORTRAIT_FRAME.width * placement.centerX - width / 2);
  const top = Math.round(PORTRAIT_FRAME.height * placement.centerY - height / 2);
  const mouth = await sharp(path)
    .autoOrient()
    .resize(width, height)
    .composite([{ input: createFeatherMask(width, height), blend: 'dest-in' }])
    .png()
    .toBuffer();
  const frame = sharp(path)
    .resize({ ...PORTRAIT_FRAME, fit: 'fill' })
    .blur(40)
    .composite([{ input: mouth, left, top }]);

  return {
    image: await decodeForAnalysis(frame),
    photoWidth: placement.width,
    locatePoint: ([x, y]) => ({
      x: (left + x * width - PORTRAIT_FRAME.width / 2) / PORTRAIT_FRAME.width,
      y: (top + y * width - PORTRAIT_FRAME.height / 2) / PORTRAIT_FRAME.width,
    }),
  };
}
