import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { usePhotoLabel } from '../../components/photos/usePhotoLabel';
import { getYear } from '../../domain/dates/calendarMonth';
import type { ComparedPair } from '../../domain/photoComparison/comparedPair';
import type { PhotoEntry } from '../../domain/photos/photo';
import { getPhoto } from '../../domain/photos/photoRepository';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { createStyles } from '../../ui/theme';
import { layout, radius, space } from '../../ui/tokens';

interface FilmstripProps {
  /** Oldest first. */
  photoIds: string[];
  pair: ComparedPair;
  onSelect: (photo: PhotoEntry) => void;
}

interface FilmstripItemProps {
  photoId: string;
  isSelected: boolean;
  onSelect: (photo: PhotoEntry) => void;
}

/** Photos shown before the newer one when the filmstrip opens; they fit the narrowest phone. */
const LEADING_PHOTO_COUNT = 2;

/** Each item reads its own row, so that a long history costs only its ids. */
function FilmstripItem({ photoId, isSelected, onSelect }: FilmstripItemProps): ReactElement | null {
  const styles = useStyles();
  const { dateFormatter } = useSharedState();
  const getPhotoLabel = usePhotoLabel();
  const photo = useQuery(getPhoto, photoId);
  if (!photo) return null;

  return (
    <AppPressable
      aria-label={getPhotoLabel(photo)}
      aria-selected={isSelected}
      onPress={() => onSelect(photo)}
      style={styles.item}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <PhotoThumbnail photo={photo} style={styles.thumbnail} />
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        style={styles.date}
      >
        {dateFormatter.formatDate(photo.localDate, 'dayMonth')}
        {'\n'}
        {getYear(photo.localDate)}
      </AppText>
    </AppPressable>
  );
}

export function Filmstrip({ photoIds, pair, onSelect }: FilmstripProps): ReactElement {
  const styles = useStyles();
  const [initialIndex] = useState(() =>
    Math.max(0, photoIds.indexOf(pair.newer.id) - LEADING_PHOTO_COUNT),
  );

  return (
    <View style={styles.filmstrip}>
      <FlashList
        horizontal
        data={photoIds}
        initialScrollIndex={initialIndex}
        keyExtractor={(photoId) => photoId}
        contentContainerStyle={styles.content}
        renderItem={({ item: photoId }) => (
          <FilmstripItem
            photoId={photoId}
            isSelected={photoId === pair.older.id || photoId === pair.newer.id}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  filmstrip: { marginHorizontal: -layout.screenMargin },
  content: { paddingHorizontal: layout.screenMargin - space.xs },
  item: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingBottom: space.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.background, borderRadius: radius.photo },
  date: { paddingHorizontal: space.xs },
  selectedRing: { borderColor: colors.accent },
  thumbnail: { width: 60, height: 46, borderRadius: radius.photo - 4 },
}));
