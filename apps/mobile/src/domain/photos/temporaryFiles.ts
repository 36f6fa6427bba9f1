import type { ImageFile, PixelRect } from '../../services/imageProcessor';
import type { DomainContext } from '../domainContext';

type TemporaryFileContext = Pick<DomainContext, 'cacheFiles' | 'randomSource'>;

export interface TemporaryJpeg extends ImageFile {
  /** Relative to `cacheFiles`. */
  path: string;
}

const DOWNSIZED_JPEG_QUALITY = 0.9;

/** Native libraries choose their own temporary locations, which `cacheFiles` has no path for. */
async function moveToCache(context: TemporaryFileContext, uri: string): Promise<string> {
  const path = `images/${context.randomSource.generateUuid()}.jpg`;
  await context.cacheFiles.moveFile(uri, path);
  return path;
}

/** Deletes a file that the camera or the picker wrote, which can still hold a GPS position. */
export async function deleteTemporaryFile(
  context: TemporaryFileContext,
  uri: string,
): Promise<void> {
  try {
    context.cacheFiles.deletePath(await moveToCache(context, uri));
  } catch {
    // The journal is unaffected, and both the system and Delete All empty the cache.
  }
}

/** Runs `task` on a temporary copy of `sourceUri`, or of its `crop`, of at most `maxLongEdge`. */
export async function withDownsizedJpeg<Result>(
  context: TemporaryFileContext & Pick<DomainContext, 'imageProcessor'>,
  sourceUri: string,
  maxLongEdge: number,
  task: (image: TemporaryJpeg) => Promise<Result>,
  crop?: PixelRect,
): Promise<Result> {
  const { uri, width, height } = await context.imageProcessor.renderJpeg(sourceUri, {
    crop,
    maxLongEdge,
    quality: DOWNSIZED_JPEG_QUALITY,
  });
  const path = await moveToCache(context, uri);
  try {
    return await task({ uri: context.cacheFiles.getUri(path), path, width, height });
  } finally {
    context.cacheFiles.deletePath(path);
  }
}
