import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { PhotoChooserSheet } from '../../components/photos/PhotoChooserSheet';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { usePhotoLabel } from '../../components/photos/usePhotoLabel';
import type { PhotoEntry } from '../../domain/photos/photo';
import { replacePairPhoto, type PairSide, type PhotoPair } from '../../domain/photos/photoPair';
import { PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { CheckRow } from '../../ui/CheckRow';
import { Icon } from '../../ui/Icon';
import { radius, space } from '../../ui/tokens';

interface ReportPairRowProps {
  pair: PhotoPair;
  isIncluded: boolean;
  onIncludedChange: (isIncluded: boolean) => void;
  onChoosePhotos: (photoIds: string[]) => void;
}

export function ReportPairRow(props: ReportPairRowProps): ReactElement {
  const { pair, isIncluded, onIncludedChange, onChoosePhotos } = props;
  const { dateFormatter } = useSharedState();
  const getPhotoLabel = usePhotoLabel();
  const [editedSide, setEditedSide] = useState<PairSide | null>(null);
  const { photoView } = pair.newer;
  const editedPhoto = editedSide && pair[editedSide];

  function renderPhoto(side: PairSide, photo: PhotoEntry): ReactElement {
    const content = (
      <>
        <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        <View style={styles.caption}>
          <AppText variant="label" color={pair.older ? 'accent' : 'text'} style={styles.date}>
            {dateFormatter.formatDate(photo.localDate, 'dayMonthYear')}
          </AppText>
          {pair.older && <Icon icon={ChevronDown} size={16} color="accent" />}
        </View>
      </>
    );
    if (!pair.older) return <View style={styles.photo}>{content}</View>;
    return (
      <AppPressable
        aria-label={`Change ${getPhotoLabel(photo)}`}
        onPress={() => setEditedSide(side)}
        style={styles.photo}
      >
        {content}
      </AppPressable>
    );
  }

  return (
    <View>
      <CheckRow
        title={PHOTO_VIEW_LABELS[photoView]}
        isChecked={isIncluded}
        onChange={onIncludedChange}
      />
      {isIncluded && (
        <View style={styles.photos}>
          {pair.older && renderPhoto('older', pair.older)}
          {renderPhoto('newer', pair.newer)}
          {!pair.older && <View style={styles.photo} />}
        </View>
      )}
      {editedSide && editedPhoto && (
        <PhotoChooserSheet
          filter={photoView}
          currentPhoto={editedPhoto}
          onChoosePhoto={(photo) => {
            onChoosePhotos(replacePairPhoto(pair, editedSide, photo).photoIds);
            setEditedSide(null);
          }}
          onClose={() => setEditedSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: 0 },
  photo: { flex: 1, maxWidth: '50%', gap: space.xs },
  thumbnail: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.photo },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  date: { flexShrink: 1 },
});
