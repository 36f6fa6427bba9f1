import { millisecondsInDay } from 'date-fns/constants';

import { createBackupController } from '../../src/domain/backup/backupController';
import { addCostItem } from '../../src/domain/costEstimate/costEdits';
import { deletePhoto } from '../../src/domain/photos/editPhoto';
import { PHOTO_DIRECTORY, type PhotoEntry } from '../../src/domain/photos/photo';
import { addVisitQuestion } from '../../src/domain/visitQuestions/visitQuestionEdits';
import type { FakeContext } from '../fakes/createFakeContext';
import type { Scenarios } from './scenario';
import { seedCareSessions } from './seedCareSessions';
import { seedPhotoHistory, seedPhotos } from './seedPhotos';

/** Seeds a journal and saves it into the fake picker's directory, as of `daysAgo`. */
async function seedBackup(
  context: FakeContext,
  daysAgo: number,
  missingPhotoCount = 0,
): Promise<PhotoEntry[]> {
  const currentTime = context.clock.getCurrentTime();
  context.clock.setCurrentTime(new Date(currentTime.getTime() - daysAgo * millisecondsInDay));
  const photos = seedPhotoHistory(context, 25);
  for (const photo of photos.slice(0, missingPhotoCount)) {
    context.documentFiles.deletePath(photo.localUri);
  }
  seedCareSessions(context, { dayCount: 40 });
  addVisitQuestion(context, { text: 'Is the gum by my lower front teeth receding?' });
  addCostItem(context, { name: 'Crown', costMinor: 120_000, coveragePct: 50 });

  const directory = await context.documentPicker.pickDirectory();
  if (directory) await createBackupController(context).saveBackup(directory);
  context.clock.setCurrentTime(currentTime);
  return photos;
}

function emptyJournal({ database, documentFiles, keyValueStore }: FakeContext): void {
  database.deleteAllRows();
  documentFiles.deletePath(PHOTO_DIRECTORY);
  keyValueStore.remove('backupHistory');
}

export const backupScenarios: Scenarios = {
  backedUp: {
    description: 'A backup from eight days ago; since then two photos deleted and three added',
    async apply(context) {
      const photos = await seedBackup(context, 8);
      for (const { id } of photos.slice(0, 2)) deletePhoto(context, id);
      seedPhotos(context, [{ daysAgo: 4 }, { daysAgo: 2 }, { daysAgo: 1 }]);
    },
  },
  backupOverdue: {
    description: 'Fifteen photos added since a backup two months ago',
    async apply(context) {
      await seedBackup(context, 60);
      seedPhotoHistory(context, 15);
    },
  },
  newPhone: {
    description: 'An empty journal, and a backup in the file picker',
    async apply(context) {
      await seedBackup(context, 8);
      emptyJournal(context);
    },
  },
  incompleteBackup: {
    description: 'An empty journal, and a backup that lacks one photo file',
    async apply(context) {
      await seedBackup(context, 8, 1);
      emptyJournal(context);
    },
  },
};
