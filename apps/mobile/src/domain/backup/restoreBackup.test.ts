import { sql } from 'drizzle-orm';

import { buildCareSession, insertCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { seedReading } from '../../../dev/scenarios/seedModelOutput';
import { seedPhoto, seedPhotos } from '../../../dev/scenarios/seedPhotos';
import {
  createDevice,
  editArchive,
  editJsonFile,
  readJournal,
  restoreBackup,
  saveBackup,
} from '../../../test/backup/backupTestUtilities';
import { listReferencedFiles, listStoredFiles } from '../../../test/photos/photoTestUtilities';
import { photoDrafts } from '../../database/schema/photos';
import {
  getPairAlignment,
  saveManualAlignment,
  savePairAnalysis,
} from '../photoAlignment/alignmentRepository';
import { deletePhoto, editPhotoImage, updatePhotoDetails } from '../photos/editPhoto';
import { cleanUpPendingFiles, markFilesPending } from '../photos/pendingFiles';
import { getPhoto } from '../photos/photoRepository';
import { addVisitQuestion } from '../visitQuestions/visitQuestionEdits';

const SHIFT = { x: 0.1, y: 0, rotation: 0, scale: 1 };
const ANALYSIS = { transform: { ...SHIFT, x: 0.3 }, score: 0.9, isLightingDifferent: false };

let source;
let target;
let photos;
let pair;
let archive;

beforeEach(async () => {
  [source, target] = await Promise.all([createDevice(), createDevice()]);
  photos = seedPhotos(
    source,
    [3, 2, 1].map((daysAgo) => ({ daysAgo, note: `Note ${daysAgo}`, variantIndex: daysAgo })),
  );
  pair = { older: photos[0], newer: photos[1], isScaleFixed: false };
  const reading = seedReading(source, photos[0].id);
  addVisitQuestion(source, { text: 'Is this normal?', sourceReadingId: reading.id });
  archive = await saveBackup(source);
});

describe('onto an empty journal', () => {
  test('changes nothing until the user confirms', async () => {
    const emptyJournal = readJournal(target);

    await restoreBackup(target, archive, target.backup.dismissActivity);

    expect(readJournal(target)).toEqual(emptyJournal);
    expect(target.disk.listPaths()).toEqual([]);
  });

  test('keeps the entry and note of a photo whose file is missing from the archive', async () => {
    const incomplete = editArchive(archive, (files) => void delete files[photos[1].localUri]);

    const { summary } = await restoreBackup(target, incomplete);

    expect(summary).toMatchObject({ restoredPhotoCount: 2, missingPhotoCount: 1 });
    expect(getPhoto(target.database, photos[1].id).note).toBe('Note 2');
  });

  test('uses the image instead of a missing thumbnail', async () => {
    const incomplete = editArchive(archive, (files) => void delete files[photos[1].thumbnailUri]);

    await restoreBackup(target, incomplete);

    expect(listStoredFiles(target)).toEqual(listStoredFiles(source));
  });

  test('adds no duplicates the second time', async () => {
    await restoreBackup(target, archive);

    const { summary } = await restoreBackup(target, archive);

    expect(summary.hasChanges).toBe(false);
    expect(readJournal(target)).toEqual(readJournal(source));
  });

  test('queues no health write', async () => {
    insertCareSessions(source, [buildCareSession('2027-01-05', { isHealthWritePending: true })]);

    await restoreBackup(target, await saveBackup(source));

    expect(readJournal(target).careSessions).toMatchObject([{ isHealthWritePending: false }]);
  });

  test('leaves no copy of the records in the staging tables', async () => {
    await restoreBackup(target, archive);

    const stagedRows = target.database
      .select({ id: sql`id` })
      .from(sql`temp.staged_photo_entries`)
      .all();
    expect(stagedRows).toEqual([]);
  });

  test('brings no automatic alignment', async () => {
    savePairAnalysis(source, pair, ANALYSIS);

    await restoreBackup(target, await saveBackup(source));

    expect(readJournal(target).photoAlignments).toEqual([]);
  });

  test("counts as that journal's last backup", async () => {
    await restoreBackup(target, archive);

    expect(target.backup.getSnapshot().history).toEqual(source.backup.getSnapshot().history);
  });

  test('drops the reading of a removed photo record, and keeps its question', async () => {
    const edited = editJsonFile(archive, 'records/photos.json', (records) => records.shift());

    await restoreBackup(target, edited);

    expect(readJournal(target)).toMatchObject({
      readings: [],
      visitQuestions: [{ text: 'Is this normal?', sourceReadingId: null }],
    });
  });

  test('accepts a backup without a table, or without a nullable field', async () => {
    const withoutTables = editJsonFile(archive, 'manifest.json', (manifest) => {
      manifest.tables = ['photos', 'readings', 'visitQuestions'];
    });
    const withoutField = editJsonFile(withoutTables, 'records/readings.json', ([reading]) => {
      delete reading.failureReason;
    });

    await restoreBackup(
      target,
      editArchive(withoutField, (files) => void delete files['records/lesions.json']),
    );

    expect(readJournal(target)).toEqual(readJournal(source));
  });

  test('reads only JSON in JavaScript, never archive or photo bytes', async () => {
    const readSpies = [target.cacheFiles, target.documentFiles].flatMap((store) =>
      ['readBytes', 'readBase64', 'readText'].map((name) => jest.spyOn(store, name)),
    );

    await restoreBackup(target, archive);
    await saveBackup(target);

    const paths = readSpies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
    expect(new Set(paths.map((path) => path.split('.').at(-1)))).toEqual(new Set(['json']));
  });
});

describe('onto a journal that has some of the data', () => {
  test('restores the files of rows that lost them', async () => {
    const journal = readJournal(source);
    source.documentFiles.deletePath('photos');

    const { summary } = await restoreBackup(source, archive);

    expect(summary.restoredPhotoCount).toBe(3);
    expect(readJournal(source)).toEqual(journal);
  });

  test('restores the rows of files that lost them', async () => {
    const journal = readJournal(source);
    source.database.deleteAllRows();

    await restoreBackup(source, archive);

    expect(readJournal(source)).toEqual(journal);
  });

  test('restores deleted records with the references to them', async () => {
    const journal = readJournal(source);
    deletePhoto(source, photos[0].id);

    const { summary } = await restoreBackup(source, archive);

    expect(summary.counts.photos).toEqual({ totalCount: 3, addedCount: 1 });
    expect(readJournal(source)).toEqual(journal);
  });

  test('keeps later edits and additions', async () => {
    updatePhotoDetails(source, photos[0].id, { note: 'Edited' });
    await editPhotoImage(source, photos[1], { rotationDegrees: 90 });
    seedPhoto(source);
    const journal = readJournal(source);

    await restoreBackup(source, archive);

    expect(readJournal(source)).toEqual(journal);
  });

  test("gives a rotated photo that lost its file the backup's image", async () => {
    await editPhotoImage(source, photos[1], { rotationDegrees: 90 });
    updatePhotoDetails(source, photos[1].id, { note: 'Edited' });
    source.documentFiles.deletePath(getPhoto(source.database, photos[1].id).localUri);

    await restoreBackup(source, archive);

    const { localUri, width } = photos[1];
    expect(getPhoto(source.database, photos[1].id)).toMatchObject({
      localUri,
      width,
      note: 'Edited',
    });
    expect(listStoredFiles(source)).toEqual(listReferencedFiles(source));
  });

  test('restores a manual alignment over a cached automatic one', async () => {
    await restoreBackup(target, archive);
    savePairAnalysis(target, pair, ANALYSIS);
    saveManualAlignment(source, pair, SHIFT);

    await restoreBackup(target, await saveBackup(source));

    expect(getPairAlignment(target.database, pair).status).toBe('manual');
  });

  test('is not the last backup of a journal with other photos', async () => {
    seedPhoto(target);

    await restoreBackup(target, archive);

    expect(target.backup.getSnapshot().history.savedAtMs).toBeNull();
  });

  test('keeps a file that an interrupted deletion left pending', async () => {
    const journal = readJournal(source);
    source.database.deleteAllRows();
    source.database.write((transaction) => markFilesPending(transaction, [photos[0].localUri]));

    await restoreBackup(source, archive);
    cleanUpPendingFiles(source);

    expect(readJournal(source)).toEqual(journal);
  });

  test('never shares a file between a photo and a draft', async () => {
    const draft = { ...photos[0], windowId: 'main', source: 'camera' };
    target.database.write((transaction) => transaction.insert(photoDrafts).values(draft).run());

    await restoreBackup(target, archive);

    expect(readJournal(target).photos).toHaveLength(2);
  });

  test('leaves no file of a photo that another window deletes meanwhile', async () => {
    source.documentFiles.deletePath('photos');
    source.disk.onChange = (path) => {
      if (!path.startsWith('documents/')) return;
      source.disk.onChange = null;
      deletePhoto(source, photos[2].id);
    };

    await restoreBackup(source, archive);

    expect(listStoredFiles(source)).toEqual(listReferencedFiles(source));
  });
});
