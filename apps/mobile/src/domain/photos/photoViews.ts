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
