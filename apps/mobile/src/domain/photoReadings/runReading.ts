import type { Reading, VisionLabel } from '../../database/schema/photoReadings';
import { ImageDecodeError } from '../../services/imageProcessor';
import type { DomainContext } from '../domainContext';
import { InferenceInterruptedError, type InferenceQueue } from '../inference/inferenceQueue';
import type { SystemModelAvailability } from '../inference/systemModelAvailability';
import { withLoadedModel } from '../inference/withLoadedModel';
import type { ReadyModel } from '../modelAssets/modelAsset';
import type { ModelAssetController } from '../modelAssets/modelAssetController';
import { throwIfAborted } from '../operations/abortError';
import type { PhotoEntry } from '../photos/photo';
import { withDownsizedJpeg } from '../photos/temporaryFiles';
import { interpretEmptyObservation, interpretLabels } from './interpretLabels';
import { listRequiredModelKinds } from './listRequiredModelKinds';
import { INFERENCE_IMAGE_SIZE, observePhoto } from './observePhoto';
import { deleteReading, insertRunningReading, updateReading } from './readingRepository';

type ReadingPhoto = Pick<PhotoEntry, 'id' | 'localUri'>;

type ReadingContext = Pick<
  DomainContext,
  | 'cacheFiles'
  | 'documentFiles'
  | 'imageProcessor'
  | 'database'
  | 'clock'
  | 'randomSource'
  | 'operations'
  | 'modelRuntime'
  | 'systemModel'
> & {
  inferenceQueue: InferenceQueue;
  systemModelAvailability: SystemModelAvailability;
  modelAssets: Pick<ModelAssetController, 'getReadyModel'>;
};

export type ReadingStage =
  { name: 'queued' | 'observing' } | { name: 'describing'; visionLabels: VisionLabel[] };

interface ReadingOptions {
  signal: AbortSignal;
  onStageChange: (stage: ReadingStage) => void;
  onDescriptionChange: (description: string) => void;
}

class SystemModelRefusalError extends Error {
  override readonly name = 'SystemModelRefusalError';
}

function getFailureReason(error: unknown): Reading['failureReason'] {
  if (error instanceof InferenceInterruptedError) return 'background';
  if (error instanceof SystemModelRefusalError) return 'refused';
  if (error instanceof ImageDecodeError) return 'unreadablePhoto';
  return 'modelError';
}

/** Prefers the system model. Its errors do not identify a refusal, so every error counts as one. */
async function describeLabels(
  context: ReadingContext,
  labels: VisionLabel[],
  options: ReadingOptions,
): Promise<Partial<Reading>> {
  if (context.systemModelAvailability.getSnapshot()) {
    try {
      return {
        ...(await interpretLabels(context.systemModel, labels, options)),
        textEngine: 'system',
      };
    } catch {
      throwIfAborted(options.signal);
      options.onDescriptionChange('');
    }
  }
  const textModel = context.modelAssets.getReadyModel('text');
  if (!textModel)
    throw new SystemModelRefusalError('System model failed and no text model is ready');
  const interpretation = await withLoadedModel(context.modelRuntime, textModel, (model) =>
    interpretLabels(model, labels, options),
  );
  return { ...interpretation, textEngine: 'downloaded', textModelId: textModel.id };
}

async function readPhoto(
  context: ReadingContext,
  {
    readingId,
    photo,
    visionModel,
  }: { readingId: string; photo: ReadingPhoto; visionModel: ReadyModel },
  options: ReadingOptions,
): Promise<Partial<Reading>> {
  options.onStageChange({ name: 'observing' });
  const photoUri = context.documentFiles.getUri(photo.localUri);
  const observation = await withDownsizedJpeg(context, photoUri, INFERENCE_IMAGE_SIZE, (image) =>
    withLoadedModel(context.modelRuntime, visionModel, (model) =>
      observePhoto(model, image.uri, options.signal),
    ),
  );
  // Saved now, so that a noticed sore or lump is still reported if the text step fails.
  updateReading(context, readingId, observation);
  if (observation.visionLabels.length === 0) return interpretEmptyObservation(observation);

  options.onStageChange({ name: 'describing', visionLabels: observation.visionLabels });
  return describeLabels(context, observation.visionLabels, options);
}

/**
 * Reads `photo` and resolves with the id of the saved reading, done or failed. Saves nothing when
 * a required model is missing (resolves with null) or `options.signal` aborts (rejects).
 */
export function runReading(
  context: ReadingContext,
  photo: ReadingPhoto,
  options: ReadingOptions,
): Promise<string | null> {
  return context.operations.runOperation(async (operationSignal) => {
    const requiredKinds = listRequiredModelKinds(
      await context.systemModelAvailability.refreshAvailability(),
    );
    const visionModel = context.modelAssets.getReadyModel('vision');
    if (!visionModel || !requiredKinds.every((kind) => context.modelAssets.getReadyModel(kind)))
      return null;

    const readingId = context.randomSource.generateUuid();
    insertRunningReading(context, {
      id: readingId,
      photoId: photo.id,
      visionModelId: visionModel.id,
    });
    const outcome = await context.inferenceQueue
      .runInference(
        (signal) => readPhoto(context, { readingId, photo, visionModel }, { ...options, signal }),
        operationSignal,
      )
      .then(
        (result): Partial<Reading> => ({ ...result, status: 'done' }),
        (error: unknown): Partial<Reading> => ({
          status: 'failed',
          failureReason: getFailureReason(error),
        }),
      );

    if (operationSignal.aborted) deleteReading(context.database, readingId);
    throwIfAborted(operationSignal);
    updateReading(context, readingId, outcome);
    return readingId;
  }, options.signal);
}
