import type { Scenarios } from './scenario';
import { seedLesion, seedLesionHistory } from './seedLesions';

export const lesionScenarios: Scenarios = {
  spots: {
    description: 'A sore on day 15 with photos, a new sore, and two past spots',
    apply(context) {
      seedLesion(context, {
        daysAgo: 14,
        note: 'Stings with orange juice',
        events: [
          { type: 'same', daysAgo: 9 },
          { type: 'better', daysAgo: 1, note: 'Hurts less, but still there' },
        ],
        photoDaysAgo: [14, 7, 1],
      });
      seedLesion(context, { location: 'tongueRight', daysAgo: 2 });
      seedLesion(context, {
        location: 'lowerLip',
        daysAgo: 60,
        events: [{ type: 'healed', daysAgo: 52 }],
      });
      seedLesion(context, {
        kind: 'lump',
        location: 'palate',
        daysAgo: 200,
        events: [{ type: 'examined', daysAgo: 195, note: 'To be checked again at each visit' }],
      });
    },
  },
  worseningSpot: {
    description: 'A patch that got bigger, with an urgent symptom in a long note',
    apply(context) {
      seedLesion(context, {
        kind: 'patch',
        location: 'lowerRightGum',
        daysAgo: 4,
        note: 'White, about the size of a lentil, next to the second molar. '.repeat(5).trim(),
        events: [
          { type: 'bigger', daysAgo: 0, note: 'My face is swollen and it is hard to swallow' },
        ],
      });
    },
  },
  tenYearsOfSpots: {
    description: 'A healed sore for each month of ten years',
    apply: (context) => seedLesionHistory(context, 120),
  },
};
