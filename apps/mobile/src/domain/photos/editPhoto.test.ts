import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { listReferencedFiles, listStoredFiles } from '../../../test/photos/photoTestUtilities';
import { deletePhoto, editPhotoImage, updatePhotoDetails } from './editPhoto';
import { cleanUpPendingFiles } from './pendingFiles';
import { getPhoto } from './photoRepository';

const currentTime = new Date(2027, 0, 12, 9, 41);
let context;
let photo;

beforeEach(async () => {
  context = await createFakeContext();
  context.clock.setCurrentTime(currentTime);
  photo = seedPhoto(context, { takenAt: new Date(2026, 11, 22, 21, 15), note: 'Tender' });
});

const reloadPhoto = () => getPhoto(context.database, photo.id);

test('edits of different fields from two windows both remain', () => {
  updatePhotoDetails(context, photo.id, { note: 'Less tender' });
  updatePhotoDetails(context, photo.id, { photoView: 'upper' });

  expect(reloadPhoto()).toMatchObject({ note: 'Less tender', photoView: 'upper' });
});

test('a new date keeps the time of day', () => {
  updatePhotoDetails(context, photo.id, { localDate: '2026-11-03' });

  expect(reloadPhoto().takenAt).toEqual(new Date(2026, 10, 3, 21, 15));
});

test('an evening photo moved to today is not dated in the future', () => {
  updatePhotoDetails(context, photo.id, { localDate: '2027-01-12' });

  expect(reloadPhoto().takenAt <= context.clock.getCurrentTime()).toBe(true);
});

test.each([
  ['a future date', { localDate: '2027-01-13' }],
  ['a note of 501 characters', { note: 'x'.repeat(501) }],
])('%s is refused and changes nothing', (_, changes) => {
  expect(() => updatePhotoDetails(context, photo.id, changes)).toThrow(RangeError);
  expect(reloadPhoto()).toEqual(photo);
});

test('rotating swaps the width and the height', async () => {
  await editPhotoImage(context, photo, { rotationDegrees: 90 });

  expect(reloadPhoto()).toMatchObject({ width: photo.height, height: photo.width });
});

test('rotating replaces the files', async () => {
  await editPhotoImage(context, photo, { rotationDegrees: 90 });

  expect(reloadPhoto().localUri).not.toBe(photo.localUri);
  expect(listStoredFiles(context)).toEqual(listReferencedFiles(context));
});

test('of two simultaneous image edits, the second is refused and leaves no file', async () => {
  const results = await Promise.allSettled([
    editPhotoImage(context, photo, { rotationDegrees: 90 }),
    editPhotoImage(context, photo, { isFlippedHorizontally: true }),
  ]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
  expect(listStoredFiles(context)).toEqual(listReferencedFiles(context));
});

test('deleting removes the row and both files', () => {
  deletePhoto(context, photo.id);

  expect(reloadPhoto()).toBeNull();
  expect(listStoredFiles(context)).toEqual([]);
});

test('launch cleanup keeps a file that has no row and was never recorded as pending', () => {
  context.documentFiles.writeText('photos/restored-before-its-row.jpg', 'bytes');

  cleanUpPendingFiles(context);

  expect(context.documentFiles.hasFile('photos/restored-before-its-row.jpg')).toBe(true);
});
