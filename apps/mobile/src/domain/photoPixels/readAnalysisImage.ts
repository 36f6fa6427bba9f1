import type { PixelRect } from '../../services/imageProcessor';
import type { DomainContext } from '../domainContext';
import { withDownsizedJpeg, type TemporaryJpeg } from '../photos/temporaryFiles';
import { ANALYSIS_LONG_EDGE, decodeJpeg, type RgbaImage } from './rgbaImage';

export type AnalysisContext = Pick<
  DomainContext,
  'cacheFiles' | 'imageProcessor' | 'operations' | 'randomSource'
>;

/** The image processor downsizes natively, so that JavaScript decodes only a small JPEG. */
export function readAnalysisImage(
  context: AnalysisContext,
  uri: string,
  crop?: PixelRect,
): Promise<RgbaImage> {
  const decodeFile = async ({ path }: TemporaryJpeg): Promise<RgbaImage> =>
    decodeJpeg(await context.cacheFiles.readBytes(path));
  return withDownsizedJpeg(context, uri, ANALYSIS_LONG_EDGE, decodeFile, crop);
}
