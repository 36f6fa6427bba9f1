import { seedLesion } from '../../../dev/scenarios/seedLesions';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import {
  createDevice,
  editArchive,
  editJsonFile,
  readJournal,
  restoreBackup,
  saveBackup,
} from '../../../test/backup/backupTestUtilities';
import { photoEntries } from '../../database/schema/photos';
import { toLocalDate } from '../dates/localDate';
import { listLesionPhotos } from '../photos/photoRepository';
import { addCheckIn, closeLesion, deleteCheckIn, deleteLesion, reopenLesion } from './lesionEdits';
import { getLesion, listActiveLesions } from './lesionRepository';

const LESION_TABLE_NAMES = ['lesions', 'lesionEvents'];

let source;
let target;

beforeEach(async () => {
  [source, target] = await Promise.all([createDevice(), createDevice()]);
});

function removeLesionData(archive) {
  const withoutTables = editJsonFile(archive, 'manifest.json', (manifest) => {
    manifest.tables = manifest.tables.filter((name) => !LESION_TABLE_NAMES.includes(name));
  });
  const withoutColumn = editJsonFile(withoutTables, 'records/photos.json', (photos) => {
    for (const photo of photos) delete photo.lesionId;
  });
  return editArchive(withoutColumn, (files) => {
    for (const name of LESION_TABLE_NAMES) delete files[`records/${name}.json`];
  });
}

test('a lesion is restored with its events and photos', async () => {
  const { id } = seedLesion(source, {
    daysAgo: 3,
    events: [{ type: 'bigger', daysAgo: 1, note: 'Stings' }],
    photoDaysAgo: [3, 1],
  });

  await restoreBackup(target, await saveBackup(source));

  expect(getLesion(target.database, id)).toEqual(getLesion(source.database, id));
  expect(listLesionPhotos(target.database, id)).toEqual(listLesionPhotos(source.database, id));
});

describe('a lesion that was deleted after the backup', () => {
  let lesionId;
  let archive;

  beforeEach(async () => {
    lesionId = seedLesion(source, { photoDaysAgo: [0] }).id;
    archive = await saveBackup(source);
    await deleteLesion(source, lesionId);
  });

  test('gets its photo back', async () => {
    await restoreBackup(source, archive);

    expect(listLesionPhotos(source.database, lesionId)).toHaveLength(1);
  });

  test('does not take a photo that now belongs to another lesion', async () => {
    const otherLesionId = seedLesion(source).id;
    source.database.write((transaction) =>
      transaction.update(photoEntries).set({ lesionId: otherLesionId }).run(),
    );

    await restoreBackup(source, archive);

    expect(listLesionPhotos(source.database, otherLesionId)).toHaveLength(1);
  });
});

test('a restored lesion’s reminder is scheduled', async () => {
  seedLesion(source, { isReminderOn: true });

  await restoreBackup(target, await saveBackup(source));

  expect(target.localNotifications.scheduledNotifications.size).toBe(1);
});

test('a backup without the lesion tables and the photos’ lesionId restores', async () => {
  seedPhoto(source, { note: 'Front' });

  await restoreBackup(target, removeLesionData(await saveBackup(source)));

  expect(readJournal(target)).toEqual(readJournal(source));
});

describe('a lesion that is healed on this device', () => {
  let lesionId;
  let firstArchive;

  beforeEach(async () => {
    const events = [
      { type: 'same', daysAgo: 8 },
      { type: 'healed', daysAgo: 5 },
    ];
    lesionId = seedLesion(source, { daysAgo: 9, events }).id;
    firstArchive = await saveBackup(source);
    await restoreBackup(target, firstArchive);
  });

  test('is reopened by a backup in which it has recurred since', async () => {
    await reopenLesion(source, lesionId);
    await addCheckIn(source, lesionId, { change: 'bleeding', note: '' });

    await restoreBackup(target, await saveBackup(source));

    expect(listActiveLesions(target.database)).toMatchObject([{ id: lesionId }]);
  });

  test('stays closed when the recurrence has healed too', async () => {
    const localDate = toLocalDate(source.clock.getCurrentTime());
    await reopenLesion(source, lesionId);
    await closeLesion(source, lesionId, { outcome: 'healed', localDate, note: '' });

    await restoreBackup(target, await saveBackup(source));

    expect(listActiveLesions(target.database)).toEqual([]);
  });

  test('stays closed when a deleted earlier check-in returns', async () => {
    deleteCheckIn(target, getLesion(target.database, lesionId).events[0].id);

    await restoreBackup(target, firstArchive);

    expect(listActiveLesions(target.database)).toEqual([]);
  });
});
