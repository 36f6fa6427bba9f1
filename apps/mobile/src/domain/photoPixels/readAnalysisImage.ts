import type { DomainContext } from '../domainContext';
import { withDownsizedJpeg } from '../photos/temporaryFiles';
import { ANALYSIS_LONG_EDGE, decodeJpeg, type RgbaImage } from './rgbaImage';

export type AnalysisContext = Pick<
  DomainContext,
  'cacheFiles' | 'imageProcessor' | 'operations' | 'randomSource'
>;

/** The image processor downsizes natively, so that JavaScript decodes only a small JPEG. */
export function readAnalysisImage(context: AnalysisContext, uri: string): Promise<RgbaImage> {
  return withDownsizedJpeg(context, uri, ANALYSIS_LONG_EDGE, async ({ path }) =>
    decodeJpeg(await context.cacheFiles.readBytes(path)),
  );
}
