import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useSharedState } from '../../../appWindow/sharedState';
import { useCurrentDate } from '../../../appWindow/useClockValue';
import type { PhotoEntry } from '../../../domain/photos/photo';
import type { PhotoPair } from '../../../domain/photos/photoPair';
import { PHOTO_VIEW_LABELS } from '../../../domain/photos/photoViews';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

interface DateChipsProps {
  /** Oldest first. */
  photos: PhotoEntry[];
  pair: PhotoPair;
  isViewShown: boolean;
  onChoosePhoto: (photo: PhotoEntry) => void;
  /** Given when there are more photos than chips. */
  onShowAllDates?: () => void;
}

export function DateChips({
  photos,
  pair,
  isViewShown,
  onChoosePhoto,
  onShowAllDates,
}: DateChipsProps): ReactElement {
  const styles = useStyles();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const scrollRef = useRef<ScrollView>(null);

  /** The date, plus whatever tells this photo apart from others of the same day. */
  function getChipLabel(photo: PhotoEntry): string {
    const sameDayPhotos = photos.filter(
      ({ id, localDate }) => id !== photo.id && localDate === photo.localDate,
    );
    const date = dateFormatter.formatRelativeDate(photo.localDate, currentDate);
    const parts = [date];
    if (isViewShown && sameDayPhotos.length > 0) parts.push(PHOTO_VIEW_LABELS[photo.photoView]);
    if (sameDayPhotos.some(({ photoView }) => photoView === photo.photoView)) {
      parts.push(dateFormatter.formatTime(photo.takenAt));
    }
    return parts.join(' · ');
  }

  return (
    <View style={styles.row}>
      {onShowAllDates && (
        <View style={styles.allDates}>
          <IconButton
            icon={CalendarDays}
            label="All dates"
            variant="plain"
            onPress={onShowAllDates}
          />
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.chips}
      >
        {photos.map((photo) => (
          <Chip
            key={photo.id}
            label={getChipLabel(photo)}
            isOnCard
            isSelected={photo.id === pair.older?.id || photo.id === pair.newer.id}
            onPress={() => onChoosePhoto(photo)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', marginVertical: space.xs },
  allDates: {
    justifyContent: 'center',
    marginEnd: space.xs,
    borderEndWidth: 1,
    borderColor: colors.divider,
  },
  chips: { alignItems: 'center', gap: 6 },
}));
