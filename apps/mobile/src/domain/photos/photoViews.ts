import { PHOTO_VIEWS } from '../../database/schema/photos';
import type { PhotoView } from './photo';

/** Selects the photos that are paired with each other. */
export type PhotoFilter = PhotoView | 'all';

export const PHOTO_VIEW_LABELS: Record<PhotoFilter, string> = {
  all: 'All',
  front: 'Front',
  upper: 'Upper',
  lower: 'Lower',
  left: 'Left',
  right: 'Right',
  other: 'Other',
};

export const ALL_PHOTO_VIEWS: readonly PhotoView[] = PHOTO_VIEWS;

/** The views of a guided set, in the order in which they are taken. */
export const PHOTO_SET_VIEWS = ALL_PHOTO_VIEWS.filter((photoView) => photoView !== 'other');
