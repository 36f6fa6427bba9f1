import { savePairAnalysis } from '../../src/domain/photoAlignment/alignmentRepository';
import { seedCareSessions } from './seedCareSessions';
import { seedPhoto, seedPhotoHistory, seedPhotos } from './seedPhotos';
import type { Scenarios } from './scenario';

const PROGRESS_AGES_IN_DAYS = [70, 56, 42, 21, 0];

export const photoComparisonScenarios: Scenarios = {
  comparison: {
    description: 'Five front photos over ten weeks, with care logged',
    apply(context) {
      seedPhotos(
        context,
        PROGRESS_AGES_IN_DAYS.map((daysAgo, variantIndex) => ({ daysAgo, variantIndex })),
      );
      seedCareSessions(context, { dayCount: 70, hasGaps: true });
    },
  },
  comparisonSuggested: {
    description: 'Two photos whose alignment is too uncertain to apply',
    apply(context) {
      const older = seedPhoto(context, { daysAgo: 30, variantIndex: 0 });
      const newer = seedPhoto(context);
      const transform = { x: 0.045, y: -0.02, rotation: 0.08, scale: 1.1 };
      savePairAnalysis(
        context,
        { older, newer, isScaleFixed: false },
        { transform, score: 0.25, isLightingDifferent: false },
      );
    },
  },
  comparisonMissingFile: {
    description: 'Two photos, the older without its file',
    apply(context) {
      const older = seedPhoto(context, { daysAgo: 30, variantIndex: 0 });
      seedPhoto(context);
      context.documentFiles.deletePath(older.localUri);
    },
  },
  comparisonLongHistory: {
    description: '500 weekly front photos',
    apply: (context) => void seedPhotoHistory(context, 500, ['front']),
  },
};
