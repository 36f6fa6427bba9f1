import { millisecondsInDay } from 'date-fns/constants';

import { lesionEvents, lesions } from '../../src/database/schema/lesions';
import { toLocalDate } from '../../src/domain/dates/localDate';
import type { Lesion, LesionEventType } from '../../src/domain/lesions/lesion';
import type { FakeContext } from '../fakes/createFakeContext';
import { seedPhotos } from './seedPhotos';

type SeedContext = Pick<FakeContext, 'clock' | 'database' | 'disk' | 'randomSource'>;

interface LesionSeed extends Partial<Pick<Lesion, 'kind' | 'location' | 'note' | 'isReminderOn'>> {
  /** When it was first noticed. Defaults to 0. */
  daysAgo?: number;
  /** Oldest first. A final `healed` or `examined` closes the lesion. */
  events?: { type: LesionEventType; daysAgo: number; note?: string }[];
  photoDaysAgo?: number[];
}

/** Defaults to a sore on the left cheek, first noticed today. */
export function seedLesion(context: SeedContext, seed: LesionSeed = {}): Lesion {
  const { daysAgo = 0, events = [], photoDaysAgo = [], ...fields } = seed;
  const getTime = (dayCount: number): Date =>
    new Date(context.clock.getCurrentTime().getTime() - dayCount * millisecondsInDay);
  const lesionId = context.randomSource.generateUuid();

  const eventRows = events.map((event) => ({
    id: context.randomSource.generateUuid(),
    lesionId,
    type: event.type,
    localDate: toLocalDate(getTime(event.daysAgo)),
    note: event.note ?? '',
    createdAt: getTime(event.daysAgo),
    updatedAt: getTime(event.daysAgo),
  }));
  const lastEvent = eventRows.at(-1);
  const lesion: Lesion = {
    id: lesionId,
    kind: 'sore',
    location: 'leftCheek',
    firstNoticedDate: toLocalDate(getTime(daysAgo)),
    note: '',
    healedDate: lastEvent?.type === 'healed' ? lastEvent.localDate : null,
    examinedDate: lastEvent?.type === 'examined' ? lastEvent.localDate : null,
    isReminderOn: false,
    createdAt: getTime(daysAgo),
    updatedAt: getTime(daysAgo),
    ...fields,
  };

  context.database.write((transaction) => {
    transaction.insert(lesions).values(lesion).run();
    if (lastEvent) transaction.insert(lesionEvents).values(eventRows).run();
  });
  seedPhotos(
    context,
    photoDaysAgo.map((dayCount, variantIndex) => ({
      photoView: 'other',
      daysAgo: dayCount,
      variantIndex,
      lesionId,
    })),
  );
  return lesion;
}

/** Seeds one healed sore a month, each with nine daily check-ins and two photos. */
export function seedLesionHistory(context: SeedContext, monthCount: number): void {
  for (let month = 1; month <= monthCount; month += 1) {
    const daysAgo = month * 30;
    const checkIns = Array.from({ length: 9 }, (_, index) => ({
      type: 'better' as const,
      daysAgo: daysAgo - index - 1,
    }));
    seedLesion(context, {
      daysAgo,
      events: [...checkIns, { type: 'healed', daysAgo: daysAgo - 10 }],
      photoDaysAgo: [daysAgo, daysAgo - 5],
    });
  }
}
