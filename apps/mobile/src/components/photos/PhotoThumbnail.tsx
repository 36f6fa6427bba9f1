import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoFiles } from '../../domain/photos/photo';
import { radius } from '../../ui/tokens';
import { StoredImage } from './StoredImage';

interface PhotoThumbnailProps {
  photo: Pick<PhotoFiles, 'thumbnailUri'>;
  /** The edge of a square. Without it, `style` must give the size. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, size, style }: PhotoThumbnailProps): ReactElement {
  return (
    <StoredImage
      path={photo.thumbnailUri}
      contentFit="cover"
      style={[{ width: size, height: size, borderRadius: radius.tile }, style]}
    />
  );
}
