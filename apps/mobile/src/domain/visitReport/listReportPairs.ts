import type { DatabaseReader } from '../../database/appDatabase';
import type { PhotoView } from '../photos/photo';
import type { PhotoPair } from '../photos/photoPair';
import { comparePhotoOrder, getPhoto, listPhotos } from '../photos/photoRepository';
import { ALL_PHOTO_VIEWS } from '../photos/photoViews';

export type ChosenPhotoIds = Partial<Record<PhotoView, string[]>>;

/** One pair for each view in use: the chosen photos while both are in it, or else the latest two. */
export function listReportPairs(database: DatabaseReader, chosenIds: ChosenPhotoIds): PhotoPair[] {
  return ALL_PHOTO_VIEWS.flatMap((photoView) => {
    const chosenPhotos = (chosenIds[photoView] ?? [])
      .flatMap((photoId) => getPhoto(database, photoId) ?? [])
      .filter((photo) => photo.photoView === photoView);
    const photos = chosenPhotos.length === 2 ? chosenPhotos : listPhotos(database, photoView, 2);
    const [newer, older = null] = photos.sort(comparePhotoOrder).reverse();
    return newer ? { older, newer } : [];
  });
}
