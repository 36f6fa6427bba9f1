import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createFakeJpeg } from '../../../dev/fakes/fakeImage';
import {
  draftTarget,
  importSelection,
  listReferencedFiles,
  listStoredFiles,
} from '../../../test/photos/photoTestUtilities';
import { createCameraDraft, retakeDraft } from './createDrafts';
import { adoptOrphanedDrafts, discardDraft, listDrafts, updateDraft } from './draftRepository';
import { importPhotos } from './importPhotos';
import { getPairOverview } from './photoPair';
import { getLatestPhoto, listPhotos } from './photoRepository';
import { saveDrafts } from './saveDrafts';

const corruptBytes = new TextEncoder().encode('not an image');
let context;

beforeEach(async () => {
  context = await createFakeContext();
  context.clock.setCurrentTime(new Date(2027, 0, 12, 9, 41));
});

function writePicture(size = { width: 3024, height: 4032 }) {
  context.disk.writeFile('cache/Camera/picture.jpg', createFakeJpeg(size));
  return { uri: context.disk.getUri('cache/Camera/picture.jpg'), ...size };
}

describe('importing', () => {
  test('a photo is encoded at quality 0.9', async () => {
    await importSelection(context, [{}]);

    expect(context.imageProcessor.requests[0].quality).toBe(0.9);
  });

  test('photos are ordered by their EXIF date, not by when they were imported', async () => {
    await importSelection(context, [{ exifDateTime: '2025:03:10 08:00:00' }]);
    await saveDrafts(context, 'main');
    await importSelection(context, [{ exifDateTime: '2024:11:02 09:00:00' }]);
    await saveDrafts(context, 'main');

    const { older, newer } = getPairOverview(context.database, null, []).pair;
    expect([older.localDate, newer.localDate]).toEqual(['2024-11-02', '2025-03-10']);
  });

  test('a corrupt file among five is named', async () => {
    const corruptPhoto = { fileName: 'broken.jpg', bytes: corruptBytes };

    const { failures } = await importSelection(context, [{}, {}, corruptPhoto, {}, {}]);

    expect(failures).toEqual([{ index: 2, fileName: 'broken.jpg', reason: 'unreadable' }]);
  });

  test('a corrupt file among five does not stop the other four', async () => {
    const corruptPhoto = { fileName: 'broken.jpg', bytes: corruptBytes };

    const { drafts } = await importSelection(context, [{}, {}, corruptPhoto, {}, {}]);

    expect(drafts).toHaveLength(4);
  });

  test('a photo over 110 megapixels is refused without being decoded', async () => {
    const { failures } = await importSelection(context, [{ width: 11_001, height: 10_000 }]);

    expect(failures).toMatchObject([{ reason: 'tooLarge' }]);
    expect(context.imageProcessor.requests).toEqual([]);
  });

  test.each([
    { source: { width: 11_000, height: 10_000 }, expected: { width: 3072, height: 2793 } },
    { source: { width: 6000, height: 8000 }, expected: { width: 2304, height: 3072 } },
    { source: { width: 640, height: 480 }, expected: { width: 640, height: 480 } },
  ])('a $source photo is stored as $expected', async ({ source, expected }) => {
    const { drafts } = await importSelection(context, [source]);

    expect(drafts).toMatchObject([expected]);
  });

  test('a full disk is reported', async () => {
    context.photoLibrary.nextSelection = [{}];
    const photos = await context.photoLibrary.pickPhotos(1);
    context.disk.freeBytes = 0;

    const failures = await importPhotos(context, photos, draftTarget);

    expect(failures).toMatchObject([{ reason: 'storageFull' }]);
  });

  test('a full disk leaves earlier drafts intact', async () => {
    const { drafts } = await importSelection(context, [{}]);
    context.photoLibrary.nextSelection = [{}];
    const photos = await context.photoLibrary.pickPhotos(1);
    context.disk.freeBytes = 0;

    await importPhotos(context, photos, draftTarget);

    expect(listDrafts(context.database, 'main')).toEqual(drafts);
  });

  test('no copy of an original, which can hold a GPS position, stays in the cache', async () => {
    await importSelection(context, [
      {},
      { bytes: corruptBytes },
      { width: 20_000, height: 20_000 },
    ]);

    expect(context.disk.listPaths('cache')).toEqual([]);
  });

  test('Delete All stops an import and leaves no file', async () => {
    context.photoLibrary.nextSelection = [{}, {}];
    const photos = await context.photoLibrary.pickPhotos(2);

    const result = importPhotos(context, photos, draftTarget);
    await context.operations.runExclusively(async () => undefined);

    expect(await result).toEqual([]);
    expect(context.disk.listPaths()).toEqual([]);
  });

  test('stopping an import keeps the photos that were already imported', async () => {
    context.photoLibrary.nextSelection = [{}, {}, {}];
    const photos = await context.photoLibrary.pickPhotos(3);
    const controller = new AbortController();

    await importPhotos(context, photos, draftTarget, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(listDrafts(context.database, 'main')).toHaveLength(1);
  });
});

describe('the camera', () => {
  test('a picture is cropped to the viewfinder', async () => {
    await createCameraDraft(context, writePicture(), draftTarget);

    expect(listDrafts(context.database, 'main')).toMatchObject([{ width: 3024, height: 2268 }]);
  });

  test('a picture is dated today', async () => {
    await createCameraDraft(context, writePicture(), draftTarget);

    expect(listDrafts(context.database, 'main')).toMatchObject([
      { localDate: '2027-01-12', dateIssue: null },
    ]);
  });

  test('a retake replaces only the image', async () => {
    await createCameraDraft(context, writePicture(), draftTarget);
    const [draft] = listDrafts(context.database, 'main');
    updateDraft(context, draft.id, { photoView: 'upper', note: 'Sore gum' });

    await retakeDraft(context, writePicture({ width: 900, height: 1200 }), draft.id);

    expect(listDrafts(context.database, 'main')).toMatchObject([
      { width: 900, photoView: 'upper', note: 'Sore gum' },
    ]);
  });

  test('a retake deletes the files of the previous image', async () => {
    await createCameraDraft(context, writePicture(), draftTarget);
    const [draft] = listDrafts(context.database, 'main');

    await retakeDraft(context, writePicture({ width: 900, height: 1200 }), draft.id);

    expect(listStoredFiles(context)).toEqual(listReferencedFiles(context));
  });
});

describe('a draft', () => {
  test('survives a process kill with its view, date and note', async () => {
    const { drafts } = await importSelection(context, [{}]);
    const details = { photoView: 'left', localDate: '2026-12-01', note: 'Chipped edge' };
    updateDraft(context, drafts[0].id, details);

    const relaunched = await createFakeContext(context);

    expect(listDrafts(relaunched.database, 'main')).toMatchObject([details]);
  });

  test('stops asking for the date once the user has set one', async () => {
    const { drafts } = await importSelection(context, [{ exifDateTime: null }]);

    updateDraft(context, drafts[0].id, { localDate: '2026-12-01' });

    expect(drafts[0].dateIssue).toBe('missing');
    expect(listDrafts(context.database, 'main')[0].dateIssue).toBeNull();
  });

  test('of a closed window is adopted, and of an open window is not', async () => {
    await createCameraDraft(context, writePicture(), { windowId: 'closed', photoView: 'upper' });
    await createCameraDraft(context, writePicture(), { windowId: 'open', photoView: 'lower' });
    context.windowManager.setWindowState('open', 'background');

    adoptOrphanedDrafts(context, 'main');

    expect(listDrafts(context.database, 'main')).toMatchObject([{ photoView: 'upper' }]);
  });

  test('leaves no file when it is discarded', async () => {
    const { drafts } = await importSelection(context, [{}]);

    discardDraft(context, drafts[0].id);

    expect(listStoredFiles(context)).toEqual([]);
  });
});

describe('saving', () => {
  test('applies the crop', async () => {
    const { drafts } = await importSelection(context, [{ width: 2000, height: 1000 }]);
    updateDraft(context, drafts[0].id, { crop: { left: 0.25, top: 0, right: 0.75, bottom: 0.5 } });

    await saveDrafts(context, 'main');

    expect(getLatestPhoto(context.database)).toMatchObject({ width: 1000, height: 500 });
  });

  test('deletes the uncropped files', async () => {
    const { drafts } = await importSelection(context, [{ width: 2000, height: 1000 }]);
    updateDraft(context, drafts[0].id, { crop: { left: 0.25, top: 0, right: 0.75, bottom: 0.5 } });

    await saveDrafts(context, 'main');

    expect(listStoredFiles(context)).toEqual(listReferencedFiles(context));
  });

  test('does not save a draft that is discarded while an earlier one is being cropped', async () => {
    const { drafts } = await importSelection(context, [{}, {}]);
    updateDraft(context, drafts[0].id, { crop: { left: 0, top: 0, right: 0.5, bottom: 1 } });

    const saving = saveDrafts(context, 'main');
    discardDraft(context, drafts[1].id);

    await expect(saving).rejects.toMatchObject({ name: 'AbortError' });
    expect(listPhotos(context.database, 'all', 10)).toMatchObject([{ id: drafts[0].id }]);
  });

  test("leaves another window's drafts alone", async () => {
    await createCameraDraft(context, writePicture(), { windowId: 'other', photoView: 'front' });

    await saveDrafts(context, 'main');

    expect(listPhotos(context.database, 'all', 10)).toEqual([]);
  });

  test.each(['😬 تورم اللثة', '<b>bold</b>', "'; --"])(
    'stores the note %p as typed',
    async (note) => {
      const { drafts } = await importSelection(context, [{}]);
      updateDraft(context, drafts[0].id, { note });

      await saveDrafts(context, 'main');

      expect(getLatestPhoto(context.database).note).toBe(note);
    },
  );
});

describe('a saved photo still loads', () => {
  async function loadPhoto({ localUri }) {
    const options = { maxLongEdge: 3072, quality: 1 };
    return context.imageProcessor.renderJpeg(context.documentFiles.getUri(localUri), options);
  }

  beforeEach(async () => {
    await importSelection(context, [{ width: 800, height: 600 }]);
    await saveDrafts(context, 'main');
  });

  test('after the documents directory moves', async () => {
    context.disk.containerName = 'container-after-update';

    await expect(loadPhoto(getLatestPhoto(context.database))).resolves.toMatchObject({
      width: 800,
    });
  });

  test('after the cache, with any copy of the library original, is cleared', async () => {
    context.cacheFiles.deletePath('');

    await expect(loadPhoto(getLatestPhoto(context.database))).resolves.toMatchObject({
      width: 800,
    });
  });
});
