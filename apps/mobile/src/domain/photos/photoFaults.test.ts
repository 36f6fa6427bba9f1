import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { interceptStorageCalls } from '../../../test/interceptStorageCalls';
import {
  draftTarget,
  importSelection,
  listReferencedFiles,
  listStoredFiles,
} from '../../../test/photos/photoTestUtilities';
import { pendingFiles } from '../../database/schema/photos';
import { listDrafts, updateDraft } from './draftRepository';
import { deletePhoto, editPhotoImage } from './editPhoto';
import { importPhotos } from './importPhotos';
import { cleanUpPendingFiles } from './pendingFiles';
import { getLatestPhoto, listPhotos } from './photoRepository';
import { saveDrafts } from './saveDrafts';

async function addDraft(context, changes = {}) {
  const { drafts } = await importSelection(context, [{ width: 800, height: 600 }]);
  updateDraft(context, drafts[0].id, { note: 'Tender', ...changes });
}

async function addPhoto(context) {
  await addDraft(context);
  await saveDrafts(context, 'main');
}

/** Each prepares a context and returns the operation under test. */
const operations = {
  async 'importing a photo'(context) {
    await addPhoto(context);
    context.photoLibrary.nextSelection = [{}];
    const photos = await context.photoLibrary.pickPhotos(1);
    return () => importPhotos(context, photos, draftTarget);
  },
  async 'saving a draft'(context) {
    await addDraft(context);
    return () => saveDrafts(context, 'main');
  },
  async 'saving a cropped draft'(context) {
    await addDraft(context, { crop: { left: 0, top: 0, right: 0.5, bottom: 1 } });
    return () => saveDrafts(context, 'main');
  },
  async 'rotating a photo'(context) {
    await addPhoto(context);
    const photo = getLatestPhoto(context.database);
    return () => editPhotoImage(context, photo, { rotationDegrees: 90 });
  },
  async 'deleting a photo'(context) {
    await addPhoto(context);
    const photo = getLatestPhoto(context.database);
    return async () => deletePhoto(context, photo.id);
  },
};

/** Whether the storage call at `callIndex` fails, given the index of the injected fault. */
const faultModes = {
  'one failed storage call': (callIndex, faultIndex) => callIndex === faultIndex,
  'a process kill': (callIndex, faultIndex) => callIndex >= faultIndex,
};

function describeState({ database }) {
  const describeRow = ({ width, height, note }) => ({ width, height, note });
  return {
    drafts: listDrafts(database, 'main').map(describeRow),
    photos: listPhotos(database, 'all', 10).map(describeRow),
  };
}

/** Runs an operation while `shouldFail` selects the storage calls that throw, then relaunches. */
async function runWithFaults(prepareOperation, shouldFail) {
  const context = await createFakeContext();
  const runOperation = await prepareOperation(context);
  const initialState = describeState(context);

  let callCount = 0;
  const stopIntercepting = interceptStorageCalls(context, (call) => {
    if (shouldFail(callCount++)) throw new Error(`Injected fault: call=${call}`);
  });
  await Promise.allSettled([runOperation()]);
  stopIntercepting();

  const relaunched = await createFakeContext(context);
  cleanUpPendingFiles(relaunched);
  return { initialState, relaunched, callCount };
}

describe.each(Object.entries(operations))('%s', (_, prepareOperation) => {
  test.each(Object.entries(faultModes))(
    'leaves the old or the new state, with exactly its files, after %s at any step',
    async (_, isFaulty) => {
      const baseline = await runWithFaults(prepareOperation, () => false);
      const finalState = describeState(baseline.relaunched);
      expect(finalState).not.toEqual(baseline.initialState);

      for (let faultIndex = 0; faultIndex < baseline.callCount; faultIndex += 1) {
        const { initialState, relaunched } = await runWithFaults(prepareOperation, (callIndex) =>
          isFaulty(callIndex, faultIndex),
        );

        expect([initialState, finalState]).toContainEqual(describeState(relaunched));
        expect(listStoredFiles(relaunched)).toEqual(listReferencedFiles(relaunched));
        expect(relaunched.database.select().from(pendingFiles).all()).toEqual([]);
      }
    },
  );
});
