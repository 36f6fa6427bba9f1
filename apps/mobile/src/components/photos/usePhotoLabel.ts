import { useSharedState } from '../../appWindow/sharedState';
import type { PhotoEntry } from '../../domain/photos/photo';
import { getSubjectLabel } from '../../domain/photos/photoViews';

type LabeledPhoto = Pick<PhotoEntry, 'photoView' | 'lesionId' | 'localDate'>;

/** Returns a function that gives a photo's accessible name: "Front photo, 22 December 2026". */
export function usePhotoLabel(): (photo: LabeledPhoto) => string {
  const { dateFormatter } = useSharedState();
  return (photo) =>
    `${getSubjectLabel(photo)} photo, ${dateFormatter.formatDate(photo.localDate, 'full')}`;
}
