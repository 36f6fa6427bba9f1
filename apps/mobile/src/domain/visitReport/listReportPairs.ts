import type { DatabaseReader } from '../../database/appDatabase';
import type { PhotoView } from '../photos/photo';
import { getPairOverview, type PhotoPair } from '../photos/photoPair';
import { listViewsInUse } from '../photos/photoRepository';

export type ChosenPhotoIds = Partial<Record<PhotoView, string[]>>;

/** One pair for each view in use: the chosen photos, or else the latest two. */
export function listReportPairs(database: DatabaseReader, chosenIds: ChosenPhotoIds): PhotoPair[] {
  return listViewsInUse(database).flatMap(
    (photoView) => getPairOverview(database, photoView, chosenIds[photoView] ?? [])?.pair ?? [],
  );
}
