import { addMinutes } from 'date-fns/addMinutes';

import { getStartOfLocalDate, shiftLocalDate, toLocalDate } from '../../src/domain/dates/localDate';
import type { Scenarios } from './scenario';
import { buildCareSession, insertCareSessions, seedCareSessions } from './seedCareSessions';
import { seedPhotoHistory, seedPhotos } from './seedPhotos';

export const timelineScenarios: Scenarios = {
  timeline: {
    description: 'Two months of photos, care sessions and sugar totals',
    apply(context) {
      const currentTime = context.clock.getCurrentTime();
      const currentDate = toLocalDate(currentTime);
      seedCareSessions(context, { dayCount: 60, hasGaps: true });
      insertCareSessions(context, [
        buildCareSession(currentDate, {
          startedAt: addMinutes(currentTime, -17),
          durationSec: 124,
        }),
      ]);
      seedPhotos(context, [
        {
          photoView: 'front',
          takenAt: addMinutes(currentTime, -2),
          note: 'Less bleeding this week',
        },
        { photoView: 'upper', takenAt: addMinutes(currentTime, -1) },
        { photoView: 'lower' },
        { daysAgo: 7, variantIndex: 3 },
        { daysAgo: 21, variantIndex: 1 },
        { daysAgo: 42, variantIndex: 0 },
      ]);
      context.healthStore.access.dietarySugar = 'unknown';
      context.healthStore.sugarTotals = [38, 52, 24].map((grams, index) => ({
        startTime: getStartOfLocalDate(shiftLocalDate(currentDate, -1 - index)),
        grams,
      }));
      context.settings.update({ healthSugar: true });
    },
  },
  tenYears: {
    description: 'Ten years of data: 7,300 care sessions and 2,600 photos',
    apply(context) {
      seedCareSessions(context, { dayCount: 3650 });
      seedPhotoHistory(context, 2600);
    },
  },
  busyDay: {
    description: 'Forty photos on one day, with a long note',
    apply(context) {
      const note = 'The gum beside the lower front teeth bled again after flossing. '.repeat(6);
      seedPhotos(
        context,
        Array.from({ length: 40 }, (_, variantIndex) => ({ variantIndex, note })),
      );
    },
  },
};
