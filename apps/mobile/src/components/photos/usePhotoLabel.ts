import { useSharedState } from '../../appWindow/sharedState';
import type { PhotoEntry } from '../../domain/photos/photo';
import { PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';

type LabeledPhoto = Pick<PhotoEntry, 'photoView' | 'localDate'>;

/** Returns a function that gives a photo's accessible name: "Front photo, 22 December 2026". */
export function usePhotoLabel(): (photo: LabeledPhoto) => string {
  const { dateFormatter } = useSharedState();
  return ({ photoView, localDate }) =>
    `${PHOTO_VIEW_LABELS[photoView]} photo, ${dateFormatter.formatDate(localDate, 'full')}`;
}
