import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { readAnalysisImage, type AnalysisContext } from '../photoPixels/readAnalysisImage';
import { alignImages } from './alignImages';
import { getPairAlignment, savePairAnalysis, type AlignmentPair } from './alignmentRepository';
import { detectLightingDifference } from './detectLightingDifference';

export type AlignmentContext = AnalysisContext &
  Pick<DomainContext, 'clock' | 'database' | 'documentFiles'>;

/** Aligns the pair, compares its lighting and stores the result, unless one is stored already. */
export async function analyzePair(
  context: AlignmentContext,
  pair: AlignmentPair,
  callerSignal?: AbortSignal,
): Promise<void> {
  if (getPairAlignment(context.database, pair).analysis) return;

  await context.operations.runOperation(async (signal) => {
    const { documentFiles } = context;
    const older = await readAnalysisImage(context, documentFiles.getUri(pair.older.localUri));
    throwIfAborted(signal);
    const newer = await readAnalysisImage(context, documentFiles.getUri(pair.newer.localUri));
    const alignment = await alignImages(older, newer, { isScaleFixed: pair.isScaleFixed, signal });
    const isLightingDifferent = detectLightingDifference(older, newer, alignment.transform);
    savePairAnalysis(context, pair, { ...alignment, isLightingDifferent });
  }, callerSignal);
}
