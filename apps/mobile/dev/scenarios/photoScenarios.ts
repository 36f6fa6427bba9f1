import { importPhotos } from '../../src/domain/photos/importPhotos';
import { DEFAULT_WINDOW_ID } from '../../src/services/windowManager';
import type { FakeLibraryPhoto } from '../fakes/createFakePhotoLibrary';
import { getSamplePhoto } from '../samplePhotos/getSamplePhoto';
import type { Scenarios } from './scenario';
import { seedPhoto, seedPhotoHistory, seedPhotos } from './seedPhotos';

function createLibraryPhoto(variantIndex: number, exifDateTime: string | null): FakeLibraryPhoto {
  const { bytes, width, height } = getSamplePhoto('front', variantIndex);
  return { bytes, width, height, exifDateTime, fileName: `IMG_204${variantIndex}.jpg` };
}

export const photoScenarios: Scenarios = {
  onePhoto: {
    description: 'One photo, taken three weeks ago',
    apply: (context) => void seedPhoto(context, { daysAgo: 21, variantIndex: 0 }),
  },
  photos: {
    description: 'Ten weeks of photos in five views',
    apply(context) {
      const sideViews = ['upper', 'lower', 'left', 'right'] as const;
      seedPhotos(context, [
        ...sideViews.map((photoView) => ({ photoView, daysAgo: 70.01, variantIndex: 0 })),
        ...sideViews.map((photoView) => ({ photoView, daysAgo: 21.01, variantIndex: 1 })),
        { daysAgo: 70, variantIndex: 0, note: 'Lower gums bleed when I floss.' },
        { daysAgo: 56, variantIndex: 1 },
        { daysAgo: 42, variantIndex: 2 },
        { daysAgo: 21, variantIndex: 3, note: 'Switched to a soft brush.' },
        { daysAgo: 0, variantIndex: 4, note: 'Less tender this week. Flossing every night.' },
      ]);
    },
  },
  manyPhotos: {
    description: 'Ten years of weekly five-view sets',
    apply: (context) => void seedPhotoHistory(context, 2600),
  },
  missingPhoto: {
    description: 'The latest photo has a row but no file, as after an Android cloud restore',
    apply(context) {
      seedPhoto(context, { daysAgo: 21, variantIndex: 0 });
      const photo = seedPhoto(context, { note: 'Less tender this week.' });
      context.documentFiles.deletePath(photo.localUri);
      context.documentFiles.deletePath(photo.thumbnailUri);
    },
  },
  photoDraft: {
    description: 'An imported photo without a date was left unsaved',
    async apply(context) {
      context.photoLibrary.nextSelection = [createLibraryPhoto(0, null)];
      const photos = await context.photoLibrary.pickPhotos(1);
      await importPhotos(context, photos, { windowId: DEFAULT_WINDOW_ID, photoView: 'front' });
    },
  },
  mixedLibrary: {
    description: 'The next library selection has dated, undated, corrupt and oversized photos',
    apply({ photoLibrary }) {
      photoLibrary.nextSelection = [
        createLibraryPhoto(0, '2024:11:02 09:00:00'),
        createLibraryPhoto(2, '2025:03:10 08:00:00'),
        createLibraryPhoto(4, null),
        { fileName: 'IMG_2051.jpg', bytes: new Uint8Array(64) },
        { fileName: 'Panorama.jpg', width: 16_000, height: 12_000, bytes: new Uint8Array(64) },
      ];
    },
  },
  cameraDenied: {
    description: 'Camera access is denied',
    apply({ cameraPermission }) {
      cameraPermission.status = 'denied';
    },
  },
  cameraFailure: {
    description: 'The camera fails to start',
    apply({ camera }) {
      camera.startError = new Error('Camera failed to start: session interrupted');
    },
  },
};
