import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoFiles } from '../../domain/photos/photo';
import { StoredImage } from './StoredImage';

interface PhotoImageProps {
  photo: Pick<PhotoFiles, 'localUri'>;
  /** By default the photo is uncropped. */
  contentFit?: 'contain' | 'cover';
  /** Set inside a `ZoomableView`. */
  isFullResolution?: boolean;
  /** Not called for a missing file. */
  onLoad?: () => void;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** The full-size file of a photo. Lists use `PhotoThumbnail`. */
export function PhotoImage({
  photo,
  contentFit = 'contain',
  ...imageProps
}: PhotoImageProps): ReactElement {
  return (
    <StoredImage path={photo.localUri} contentFit={contentFit} isMissingTextShown {...imageProps} />
  );
}
