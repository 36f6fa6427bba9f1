import * as z from 'zod/mini';

import {
  PHOTO_SUBJECTS,
  VISION_LABELS,
  type PhotoSubject,
  type VisionLabel,
} from '../../database/schema/photoReadings';
import type { LoadedModel } from '../../services/modelRuntime';
import { createChoiceSchema, parseChoices } from './choiceSchema';
import { LABEL_DEFINITIONS } from './visionLabels';

/** The long edge, in pixels, of the JPEG that the vision model receives. */
export const INFERENCE_IMAGE_SIZE = 768;

export interface Observation {
  photoSubject: PhotoSubject;
  visionLabels: VisionLabel[];
}

const LABEL_ANSWERS = ['yes', 'no', 'unsure'] as const;

// One property per label, because llama.cpp does not enforce `uniqueItems` on an array.
const OBSERVATION_SCHEMA = createChoiceSchema('Observation', {
  photoSubject: PHOTO_SUBJECTS,
  ...Object.fromEntries(VISION_LABELS.map((label) => [label, LABEL_ANSWERS])),
});

const PROMPT = [
  'Answer in JSON.',
  'photoSubject: "mouth" for teeth, gums, or a close-up of a tongue, cheek or lip; "unclear" if the photo is too dark or blurred to tell; otherwise "notMouth".',
  'For each item, answer "yes" if you can see it, "no" if you cannot, or "unsure".',
  ...VISION_LABELS.map((label) => `${label}: ${LABEL_DEFINITIONS[label].appearance}`),
].join('\n');

/** Throws when `modelOutput` lacks any answer, so that a broken output never reads as "nothing noticed". */
export function parseObservation(modelOutput: string): Observation {
  const choices = parseChoices(modelOutput);
  const photoSubject = z.enum(PHOTO_SUBJECTS).parse(choices.photoSubject);
  const seenLabels = VISION_LABELS.filter(
    (label) => z.enum(LABEL_ANSWERS).parse(choices[label]) === 'yes',
  );
  return { photoSubject, visionLabels: photoSubject === 'mouth' ? seenLabels : [] };
}

/** The first step of a reading: the vision model lists what it sees. */
export async function observePhoto(
  visionModel: Pick<LoadedModel, 'generateJson'>,
  imageUri: string,
  signal: AbortSignal,
): Promise<Observation> {
  const modelOutput = await visionModel.generateJson({
    instructions: 'You report only what is visible in a photo. You do not diagnose.',
    prompt: PROMPT,
    imageUri,
    schema: OBSERVATION_SCHEMA,
    maxTokenCount: 600,
    signal,
  });
  return parseObservation(modelOutput);
}
