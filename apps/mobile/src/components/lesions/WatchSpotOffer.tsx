import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { VisionLabel } from '../../database/schema/photoReadings';
import { suggestLesionKind } from '../../domain/lesions/suggestLesionKind';
import type { PhotoEntry } from '../../domain/photos/photo';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { HISTORY_ICONS } from './lesionIcons';
import { PhotoLesionRow } from './PhotoLesionRow';

interface WatchSpotOfferProps {
  photo: PhotoEntry;
  labels: readonly VisionLabel[];
}

/** Renders only when a reading of `photo` noticed a sore, patch or lump. */
export function WatchSpotOffer({ photo, labels }: WatchSpotOfferProps): ReactElement | null {
  const navigation = useNavigation();
  const kind = suggestLesionKind(labels);
  if (!kind) return null;
  if (photo.lesionId) return <PhotoLesionRow lesionId={photo.lesionId} />;
  return (
    <Card>
      <ListRow
        icon={HISTORY_ICONS.noticed}
        title="Watch this spot"
        subtitle="A dated history for your dentist"
        onPress={() =>
          navigation.navigate('LesionEditor', { kind, firstNoticedDate: photo.localDate })
        }
      />
    </Card>
  );
}
