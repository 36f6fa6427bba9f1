import {
  getRenderedSize,
  ImageDecodeError,
  type ImageProcessor,
  type JpegOptions,
} from '../../src/services/imageProcessor';
import type { FakeDisk } from '../fakes/createFakeDisk';

/** `createImageBitmap` applies the EXIF orientation, as the phone's decoders do. */
async function decodeImage(disk: FakeDisk, sourceUri: string): Promise<ImageBitmap> {
  try {
    const bytes = disk.readFile(disk.getPath(sourceUri));
    return await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  } catch (cause) {
    throw new ImageDecodeError(`Image decoding failed: sourceUri=${sourceUri}`, { cause });
  }
}

function drawImage(source: ImageBitmap, options: JpegOptions): OffscreenCanvas {
  const { width, height } = getRenderedSize(source, options);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D canvas context: width=${width}, height=${height}`);

  const crop = options.crop ?? { x: 0, y: 0, width: source.width, height: source.height };
  const scale = Math.max(width, height) / Math.max(crop.width, crop.height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.scale(options.isFlippedHorizontally ? -scale : scale, scale);
  context.rotate(((options.rotationDegrees ?? 0) * Math.PI) / 180);
  context.drawImage(source, -crop.x - crop.width / 2, -crop.y - crop.height / 2);
  return canvas;
}

export function createCanvasImageProcessor(disk: FakeDisk): ImageProcessor {
  let outputCount = 0;
  return {
    async renderJpeg(sourceUri, options) {
      const source = await decodeImage(disk, sourceUri);
      const canvas = drawImage(source, options);
      source.close();
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      outputCount += 1;
      const path = `cache/ImageManipulator/${outputCount}.jpg`;
      disk.writeFile(path, bytes);
      return { uri: disk.getUri(path), width: canvas.width, height: canvas.height };
    },
  };
}
