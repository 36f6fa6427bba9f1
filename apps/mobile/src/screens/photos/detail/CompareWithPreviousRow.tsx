import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSharedState } from '../../../appWindow/sharedState';
import { useQuery } from '../../../appWindow/useQuery';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import type { PhotoEntry } from '../../../domain/photos/photo';
import { getPreviousPhoto } from '../../../domain/photos/photoRepository';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';

/** Renders nothing for the first photo of a view. */
export function CompareWithPreviousRow({ photo }: { photo: PhotoEntry }): ReactElement | null {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const previousPhoto = useQuery(getPreviousPhoto, photo);
  if (!previousPhoto) return null;
  return (
    <Card>
      <ListRow
        leading={<PhotoThumbnail photo={previousPhoto} size={36} />}
        title="Compare with previous"
        subtitle={dateFormatter.formatDate(previousPhoto.localDate, 'full')}
        hasChevron
        onPress={() =>
          navigation.navigate('Compare', {
            olderPhotoId: previousPhoto.id,
            newerPhotoId: photo.id,
            isWatchedSpot: photo.lesionId !== null,
          })
        }
      />
    </Card>
  );
}
