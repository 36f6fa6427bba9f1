import Crop from 'lucide-react-native/icons/crop';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../../components/photos/PhotoImage';
import { usePhotoLabel } from '../../../components/photos/usePhotoLabel';
import { FULL_CROP_RECT, toPixelRect } from '../../../domain/photos/cropRect';
import { fitAspectRatio } from '../../../domain/photos/fitAspectRatio';
import type { PhotoDraft } from '../../../domain/photos/photo';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import { PhotoMat } from '../PhotoMat';

interface DraftPreviewProps {
  draft: PhotoDraft;
  onCrop: () => void;
  onRetake: () => void;
}

/** Wide enough to leave the view and the date on a phone's first screen. */
const MIN_ASPECT_RATIO = 4 / 3;

/** Shows the part of a draft that will be saved. The file itself is cropped only on save. */
export function DraftPreview({ draft, onCrop, onRetake }: DraftPreviewProps): ReactElement {
  const getPhotoLabel = usePhotoLabel();
  const [bounds, handleLayout] = useLayoutSize();
  const crop = toPixelRect(draft.crop ?? FULL_CROP_RECT, draft);
  const visibleSize = fitAspectRatio(bounds, crop.width / crop.height);
  const scale = visibleSize.width / crop.width;

  return (
    <>
      <PhotoMat aspectRatio={crop.width / crop.height} minAspectRatio={MIN_ASPECT_RATIO}>
        <View
          accessible
          role="img"
          aria-label={getPhotoLabel(draft)}
          onLayout={handleLayout}
          style={styles.bounds}
        >
          <View style={[styles.visibleArea, visibleSize]}>
            <PhotoImage
              photo={draft}
              style={{
                position: 'absolute',
                left: -crop.x * scale,
                top: -crop.y * scale,
                width: draft.width * scale,
                height: draft.height * scale,
              }}
            />
          </View>
        </View>
      </PhotoMat>
      <ButtonRow>
        <Button label="Crop" icon={Crop} variant="secondary" onPress={onCrop} />
        {draft.source === 'camera' && (
          <Button label="Retake" icon={RefreshCcw} variant="secondary" onPress={onRetake} />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  visibleArea: { overflow: 'hidden' },
});
