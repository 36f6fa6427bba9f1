import type { DomainContext } from '../domainContext';
import { readAnalysisImage, type AnalysisContext } from '../photoPixels/readAnalysisImage';
import { toPixelRect } from '../photos/cropRect';
import type { PhotoDraft } from '../photos/photo';
import { findQualityProblem, type PhotoQualityProblem } from './findQualityProblem';

type AssessedImage = Pick<PhotoDraft, 'localUri' | 'width' | 'height' | 'crop'>;

/** Judges the part of `image` that will be saved. Resolves to null when that part is usable. */
export function assessPhotoQuality(
  context: AnalysisContext & Pick<DomainContext, 'documentFiles'>,
  image: AssessedImage,
): Promise<PhotoQualityProblem | null> {
  const uri = context.documentFiles.getUri(image.localUri);
  const crop = image.crop ? toPixelRect(image.crop, image) : undefined;
  return context.operations.runOperation(async () =>
    findQualityProblem(await readAnalysisImage(context, uri, crop)),
  );
}
