import * as z from 'zod/mini';

import type { VisionLabel } from '../../apps/mobile/src/database/schema/photoReadings';
import type { Observation } from '../../apps/mobile/src/domain/photoReadings/observePhoto';

export const referenceFileSchema = z.object({
  photos: z.array(
    z.object({
      file: z.string(),
      /** Null means not annotated, which is not the same as healthy. */
      publisher_labels: z.object({ decay_boxes: z.nullable(z.array(z.unknown())) }),
      model_labelled: z.object({ visible_features: z.array(z.string()) }),
    }),
  ),
});

type ReferencePhoto = z.infer<typeof referenceFileSchema>['photos'][number];

interface AgreementCheck {
  name: string;
  isApplicable: (photo: ReferencePhoto) => boolean;
  isMatched: (observation: Observation) => boolean;
}

function createFeatureCheck(featurePattern: RegExp, label: VisionLabel): AgreementCheck {
  return {
    name: `${label} where the model-labelled features match ${featurePattern}`,
    isApplicable: (photo) =>
      photo.model_labelled.visible_features.some((feature) => featurePattern.test(feature)),
    isMatched: (observation) => observation.visionLabels.includes(label),
  };
}

/** The reference lists only what is present, so these measure recall and cannot measure false positives. */
const AGREEMENT_CHECKS: AgreementCheck[] = [
  {
    name: 'photoSubject is mouth',
    isApplicable: () => true,
    isMatched: (observation) => observation.photoSubject === 'mouth',
  },
  {
    name: 'toothDarkSpot where the publisher marked decay',
    isApplicable: (photo) => Boolean(photo.publisher_labels.decay_boxes?.length),
    isMatched: (observation) => observation.visionLabels.includes('toothDarkSpot'),
  },
  createFeatureCheck(/dark/, 'toothDarkSpot'),
  createFeatureCheck(/brown/, 'toothStain'),
  createFeatureCheck(/chipped/, 'toothFracture'),
];

/** A null observation is a failed reading, and counts as a miss. Photos that were not read are skipped. */
export function measureAgreement(
  referencePhotos: readonly ReferencePhoto[],
  observationsByFile: ReadonlyMap<string, Observation | null>,
): { name: string; matchCount: number; photoCount: number }[] {
  return AGREEMENT_CHECKS.map(({ name, isApplicable, isMatched }) => {
    const observations = referencePhotos
      .filter((photo) => observationsByFile.has(photo.file) && isApplicable(photo))
      .map((photo) => observationsByFile.get(photo.file));
    const matchCount = observations.filter(
      (observation) => observation && isMatched(observation),
    ).length;
    return { name, matchCount, photoCount: observations.length };
  });
}
