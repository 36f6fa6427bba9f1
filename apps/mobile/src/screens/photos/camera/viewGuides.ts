import type { PhotoView } from '../../../domain/photos/photo';

interface ViewGuide {
  instruction: string;
  detail: string;
  /** Shown on the viewfinder. */
  hint: string;
  /** Relative to the area that is saved. */
  outlineSize: { width: `${number}%`; height: `${number}%` };
}

/** Left and right are the user's own. */
export const VIEW_GUIDES: Record<PhotoView, ViewGuide> = {
  front: {
    instruction: 'Bite on your back teeth',
    detail: 'Pull your lips away so your gums show.',
    hint: 'Center your front teeth',
    outlineSize: { width: '94%', height: '74%' },
  },
  upper: {
    instruction: 'Tilt your head back',
    detail: 'Open wide and aim up at your top teeth.',
    hint: 'Fit your whole upper arch',
    outlineSize: { width: '76%', height: '92%' },
  },
  lower: {
    instruction: 'Tuck your chin down',
    detail: 'Open wide and draw your tongue back.',
    hint: 'Fit your whole lower arch',
    outlineSize: { width: '76%', height: '92%' },
  },
  left: {
    instruction: 'Pull your left cheek back',
    detail: 'Bite down and turn to your right.',
    hint: 'Center your left back teeth',
    outlineSize: { width: '88%', height: '66%' },
  },
  right: {
    instruction: 'Pull your right cheek back',
    detail: 'Bite down and turn to your left.',
    hint: 'Center your right back teeth',
    outlineSize: { width: '88%', height: '66%' },
  },
  other: {
    instruction: 'Light the spot well',
    detail: 'Stay about 25 cm (10 in) away, and crop afterward.',
    hint: 'Center what you noticed',
    outlineSize: { width: '76%', height: '92%' },
  },
};
