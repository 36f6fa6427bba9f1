import { readAnalysisImage, type AnalysisContext } from '../photoPixels/readAnalysisImage';
import { findQualityProblem, type PhotoQualityProblem } from './findQualityProblem';

/** Resolves to null for a usable photo. `imageUri` is absolute. */
export function assessPhotoQuality(
  context: AnalysisContext,
  imageUri: string,
): Promise<PhotoQualityProblem | null> {
  return context.operations.runOperation(async () =>
    findQualityProblem(await readAnalysisImage(context, imageUri)),
  );
}
