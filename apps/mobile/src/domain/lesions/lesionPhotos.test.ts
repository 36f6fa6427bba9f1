import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedLesion } from '../../../dev/scenarios/seedLesions';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { toLocalDate } from '../dates/localDate';
import { listDrafts } from '../photos/draftRepository';
import { updatePhotoDetails } from '../photos/editPhoto';
import { pickLibraryPhotos } from '../photos/librarySelection';
import { getPreviousPhoto, listLesionPhotos, listPhotoIds } from '../photos/photoRepository';
import { recoverDrafts } from '../photos/recoverDrafts';
import { getLesionAdvice } from './getLesionAdvice';
import { listActiveLesions } from './lesionRepository';

let context;
let otherPhoto;
let lesionPhotos;

beforeEach(async () => {
  context = await createFakeContext();
  otherPhoto = seedPhoto(context, { photoView: 'other', daysAgo: 3 });
  seedLesion(context, { daysAgo: 9, photoDaysAgo: [9, 2] });
  const { id } = seedLesion(context, { daysAgo: 5, photoDaysAgo: [5, 1] });
  lesionPhotos = listLesionPhotos(context.database, id);
});

test('a lesion’s photo pairs with the previous photo of the same lesion', () => {
  expect(getPreviousPhoto(context.database, lesionPhotos[1])).toEqual(lesionPhotos[0]);
});

test('a lesion’s first photo has no previous photo', () => {
  expect(getPreviousPhoto(context.database, lesionPhotos[0])).toBeNull();
});

test.each(['all', 'other'])('the "%s" filter leaves out the photos of lesions', (filter) => {
  expect(listPhotoIds(context.database, filter)).toEqual([otherPhoto.id]);
});

test('an urgent symptom in a photo’s note advises a dentist for that lesion only', () => {
  updatePhotoDetails(context, lesionPhotos[0].id, { note: 'It is hard to swallow' });
  const currentDate = toLocalDate(context.clock.getCurrentTime());

  const advice = listActiveLesions(context.database).map((lesion) =>
    getLesionAdvice(lesion, currentDate),
  );

  expect(advice).toMatchObject([{ action: 'watch' }, { reason: 'urgentNote' }]);
});

test('a library photo recovered after a process kill keeps its lesion', async () => {
  const subject = { photoView: 'other', lesionId: lesionPhotos[0].lesionId };
  context.photoLibrary.pickPhotos = () => new Promise(() => undefined);
  void pickLibraryPhotos(context, subject);
  context.photoLibrary.interruptedSelection.push({});

  await recoverDrafts(context, 'main');

  expect(listDrafts(context.database, 'main')).toMatchObject([subject]);
});
