import * as z from 'zod/mini';
import {
  photoSubjects,
  visionLabels,
  type PhotoSubject,
  type VisionLabel,
} from '../../database/schema/photoReadings';
import type { LoadedModel } from '../../services/modelRuntime';
import { createChoiceSchema, parseChoices } from './choiceSchema';
import { labelDefinitions } from './visionLabels';

/** The long edge, in pixels, of the JPEG that the vision model receives. */
export const inferenceImageSize = 768;

export interface Observation {
  photoSubject: PhotoSubject;
  visionLabels: VisionLabel[];
}

const labelAnswers = ['yes', 'no', 'unsure'] as const;

// One property per label, because llama.cpp does not enforce `uniqueItems` on an array.
const observationSchema = createChoiceSchema('Observation', {
  photoSubject: photoSubjects,
  ...Object.fromEntries(visionLabels.map((label) => [label, labelAnswers])),
});

const prompt = [
  'Answer in JSON.',
  'photoSubject: "mouth" for teeth, gums, or a close-up of a tongue, cheek or lip; "unclear" if the photo is too dark or blurred to tell; otherwise "notMouth".',
  'For each item, answer "yes" if you can see it, "no" if you cannot, or "unsure".',
  ...visionLabels.map((label) => `${label}: ${labelDefinitions[label].appearance}`),
].join('\n');

/** Throws when `modelOutput` lacks any answer, so that a broken output never reads as "nothing noticed". */
export function parseObservation(modelOutput: string): Observation {
  const choices = parseChoices(modelOutput);
  const photoSubject = z.enum(photoSubjects).parse(choices.photoSubject);
  const seenLabels = visionLabels.filter(
    (label) => z.enum(labelAnswers).parse(choices[label]) === 'yes',
  );
  return { photoSubject, visionLabels: photoSubject === 'mouth' ? seenLabels : [] };
}

/** The first step of a reading: the vision model lists what it sees. */
export async function observePhoto(
  visionModel: LoadedModel,
  imageUri: string,
  signal: AbortSignal,
): Promise<Observation> {
  const modelOutput = await visionModel.generateJson({
    instructions: 'You report only what is visible in a photo. You do not diagnose.',
    prompt,
    imageUri,
    schema: observationSchema,
    maxTokenCount: 600,
    signal,
  });
  return parseObservation(modelOutput);
}
