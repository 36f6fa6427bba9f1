import { useNavigation } from '@react-navigation/native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import type { PhotoEntry } from '../../domain/photos/photo';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

interface ReadPhotoButtonProps {
  photo: PhotoEntry;
  /** Names the photo, for a screen that shows more than one. */
  isDateShown?: boolean;
}

export function ReadPhotoButton({
  photo,
  isDateShown = false,
}: ReadPhotoButtonProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const photoName =
    photo.localDate === currentDate
      ? 'Today’s photo'
      : `${dateFormatter.formatShortDate(photo.localDate, currentDate)} photo`;
  return (
    <Card>
      <ListRow
        icon={ScanSearch}
        title="Read this photo on-device"
        subtitle={isDateShown ? `${photoName} · nothing is uploaded` : 'Nothing is uploaded'}
        onPress={() => navigation.navigate('Reading', { photoId: photo.id })}
      />
    </Card>
  );
}
