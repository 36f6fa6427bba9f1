import { millisecondsInDay } from 'date-fns/constants';

import { askItems, type AskItem } from '../../src/database/schema/ask';
import { readings, type Reading } from '../../src/database/schema/photoReadings';
import { resolveSelection } from '../../src/domain/photoReadings/interpretLabels';
import { CONDITION_NAMES } from '../../src/domain/photoReadings/readingCandidates';
import type { FakeContext } from '../fakes/createFakeContext';
import { SAMPLE_ANSWER, SAMPLE_DESCRIPTION } from '../fakes/createFakeLanguageModel';

type SeedContext = Pick<FakeContext, 'clock' | 'database' | 'randomSource'>;

/** A finished reading of red gums and build-up, unless `overrides` says otherwise. Returns its id. */
export function seedReading(
  context: SeedContext,
  photoId: string,
  overrides: Partial<Reading> = {},
): string {
  const id = context.randomSource.generateUuid();
  const createdAt = context.clock.getCurrentTime();
  const visionLabels = overrides.visionLabels ?? ['gumErythema', 'toothDeposit'];
  context.database.write((transaction) =>
    transaction
      .insert(readings)
      .values({
        id,
        photoId,
        status: 'done',
        photoSubject: 'mouth',
        visionLabels,
        description: SAMPLE_DESCRIPTION,
        ...resolveSelection({ condition: CONDITION_NAMES['K05.10'] }, visionLabels),
        textEngine: 'system',
        createdAt,
        updatedAt: createdAt,
        ...overrides,
      })
      .run(),
  );
  return id;
}

/** One item per entry of `seeds`, the first today and each later one a day earlier. */
export function seedAskItems(context: SeedContext, seeds: readonly Partial<AskItem>[]): void {
  const currentTimeMs = context.clock.getCurrentTime().getTime();
  context.database.write((transaction) => {
    seeds.forEach((seed, daysAgo) => {
      const createdAt = new Date(currentTimeMs - daysAgo * millisecondsInDay);
      transaction
        .insert(askItems)
        .values({
          id: context.randomSource.generateUuid(),
          question: 'Why do gums bleed?',
          answer: SAMPLE_ANSWER,
          status: 'done',
          packIds: ['gumDisease', 'betweenTeeth'],
          createdAt,
          updatedAt: createdAt,
          ...seed,
        })
        .run();
    });
  });
}
