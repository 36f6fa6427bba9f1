import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { getFirstDateOfMonth, getMonth, getYear } from '../../domain/dates/calendarMonth';
import type { PhotoEntry } from '../../domain/photos/photo';
import { listPhotoMonths, listPhotosInMonth } from '../../domain/photos/photoRepository';
import type { PhotoFilter } from '../../domain/photos/photoViews';
import { Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Sheet } from '../../ui/Sheet';
import { PhotoTile } from './PhotoTile';
import { usePhotoLabel } from './usePhotoLabel';

interface PhotoChooserSheetProps {
  filter: PhotoFilter;
  /** The photo that the choice replaces. The sheet opens on its month. */
  currentPhoto: PhotoEntry;
  onChoosePhoto: (photo: PhotoEntry) => void;
  onClose: () => void;
}

/** Reaches any photo of ten years in three taps: year, month, photo. */
export function PhotoChooserSheet({
  filter,
  currentPhoto,
  onChoosePhoto,
  onClose,
}: PhotoChooserSheetProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const getPhotoLabel = usePhotoLabel();
  const [selectedMonth, setSelectedMonth] = useState(getMonth(currentPhoto.localDate));
  const months = useQuery(listPhotoMonths, filter);
  const photos = useQuery(listPhotosInMonth, filter, selectedMonth);
  const firstMonthsOfYears = months.filter(
    (month, index) => getYear(month) !== getYear(months[index - 1] ?? ''),
  );
  const isInSelectedYear = (month: string): boolean => getYear(month) === getYear(selectedMonth);

  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <ChipRow>
        {firstMonthsOfYears.reverse().map((month) => (
          <Chip
            key={month}
            label={getYear(month)}
            isSelected={isInSelectedYear(month)}
            onPress={() => setSelectedMonth(month)}
          />
        ))}
      </ChipRow>
      <Divider />
      <ChipRow isWrapping>
        {months.filter(isInSelectedYear).map((month) => (
          <Chip
            key={month}
            label={dateFormatter.formatDate(getFirstDateOfMonth(month), 'shortMonth')}
            aria-label={dateFormatter.formatDate(getFirstDateOfMonth(month), 'monthYear')}
            isSelected={month === selectedMonth}
            onPress={() => setSelectedMonth(month)}
          />
        ))}
      </ChipRow>
      <Divider />
      <ChipRow isWrapping>
        {photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            caption={dateFormatter.formatDate(photo.localDate, 'dayMonth')}
            aria-label={getPhotoLabel(photo)}
            isSelected={photo.id === currentPhoto.id}
            onPress={() => onChoosePhoto(photo)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
