import { PHOTO_VIEWS } from '../../database/schema/photos';
import type { PhotoEntry, PhotoView } from './photo';

/** Selects among the photos that belong to no lesion. */
export type PhotoFilter = PhotoView | 'all';

/** The photos that are paired with each other. */
export type PhotoSeries = PhotoFilter | { lesionId: string };

export const PHOTO_VIEW_LABELS: Record<PhotoFilter, string> = {
  all: 'All',
  front: 'Front',
  upper: 'Upper',
  lower: 'Lower',
  left: 'Left',
  right: 'Right',
  other: 'Other',
};

/** "Front", or "Spot" for a lesion's photo. */
export function getSubjectLabel(subject: Pick<PhotoEntry, 'photoView' | 'lesionId'>): string {
  return subject.lesionId ? 'Spot' : PHOTO_VIEW_LABELS[subject.photoView];
}

export const ALL_PHOTO_VIEWS: readonly PhotoView[] = PHOTO_VIEWS;

/** The views of a guided set, in the order in which they are taken. */
export const PHOTO_SET_VIEWS = ALL_PHOTO_VIEWS.filter((photoView) => photoView !== 'other');
