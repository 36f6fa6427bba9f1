import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoLibraryAdapter } from './createPhotoLibraryAdapter';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const file = { uri: 'file:///cache/a.heic', width: 3024, height: 4032, fileName: 'IMG_1.heic' };

test('keeps the date of the EXIF data and drops the GPS position', async () => {
  const exif = { DateTimeOriginal: '2025:03:10 08:00:00', GPSLatitude: 52.5 };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, exif }] });

  expect(await createPhotoLibraryAdapter().pickPhotos(30)).toEqual([
    { ...file, exifDateTime: '2025:03:10 08:00:00' },
  ]);
});

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoLibraryAdapter().pickPhotos(30)).toEqual([]);
});

test.each([
  ['nothing', null, []],
  ['an error', { code: 'ERR', message: 'Failed' }, []],
  ['a selection', { canceled: false, assets: [file] }, [{ ...file, exifDateTime: null }]],
])('translates %s left by a destroyed activity', async (_, pendingResult, expected) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await createPhotoLibraryAdapter().takeInterruptedSelection()).toEqual(expected);
});
