import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PhotoImage } from '../../components/photos/PhotoImage';
import {
  IDENTITY_TRANSFORM,
  type SimilarityTransform,
} from '../../domain/photoAlignment/similarityTransform';
import type { PhotoEntry } from '../../domain/photos/photo';
import type { ImageSize } from '../../services/imageProcessor';

interface AlignedPhotoProps {
  photo: PhotoEntry;
  frame: ImageSize;
  transform?: SimilarityTransform;
  isFullResolution?: boolean;
  onLoad?: () => void;
}

export function toTransformStyle(
  { x, y, rotation, scale }: SimilarityTransform,
  frameWidth: number,
): Pick<ViewStyle, 'transform'> {
  'worklet';
  return {
    transform: [
      { translateX: x * frameWidth },
      { translateY: y * frameWidth },
      { rotate: `${rotation.toFixed(5)}rad` },
      { scale },
    ],
  };
}

/** Centers a photo at the width of `frame`, moves it by `transform` and clips it to the frame. */
export function AlignedPhoto({
  photo,
  frame,
  transform = IDENTITY_TRANSFORM,
  ...imageProps
}: AlignedPhotoProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <View style={toTransformStyle(transform, frame.width)}>
        <PhotoImage
          photo={photo}
          {...imageProps}
          style={{ width: frame.width, height: (frame.width * photo.height) / photo.width }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center', overflow: 'hidden' } });
