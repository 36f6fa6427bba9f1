import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';

import { WatchSpotOffer } from '../../components/lesions/WatchSpotOffer';
import type { Reading } from '../../database/schema/photoReadings';
import { hasPossibleProblem } from '../../domain/photoReadings/visionLabels';
import type { PhotoEntry } from '../../domain/photos/photo';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { NoticedLabels } from './NoticedLabels';
import { ReadingAdvice } from './ReadingAdvice';
import { ReadingFailure } from './ReadingFailure';

interface SavedReadingProps {
  photo: PhotoEntry;
  reading: Reading;
  onRetry: () => void;
}

export function SavedReading({ photo, reading, onRetry }: SavedReadingProps): ReactElement {
  const navigation = useNavigation();

  if (reading.status !== 'done') {
    return (
      <>
        <NoticedLabels labels={reading.visionLabels} />
        <WatchSpotOffer photo={photo} labels={reading.visionLabels} />
        <ReadingFailure reason={reading.failureReason ?? 'modelError'} onRetry={onRetry} />
      </>
    );
  }

  if (reading.photoSubject !== 'mouth') {
    return (
      <EmptyState
        icon={ScanSearch}
        title={reading.photoSubject === 'unclear' ? 'Too unclear to read' : 'No mouth found'}
        message="Try again in bright light, with your teeth and gums filling the frame. This photo stays in your journal."
      >
        <Button
          icon={Camera}
          label="Retake photo"
          onPress={() =>
            navigation.navigate('Camera', {
              photoView: photo.photoView,
              lesionId: photo.lesionId ?? undefined,
            })
          }
        />
      </EmptyState>
    );
  }

  const hasLabels = reading.visionLabels.length > 0;
  return (
    <>
      {hasLabels && (
        <>
          <NoticedLabels labels={reading.visionLabels} />
          <AppText selectable color={reading.description ? 'text' : 'textSecondary'}>
            {reading.description || 'No description could be written for this photo.'}
          </AppText>
        </>
      )}
      {!hasPossibleProblem(reading.visionLabels) && (
        <Banner
          tone="warning"
          title="A photo can miss problems"
          message={`The model picked nothing ${hasLabels ? 'else out' : 'out'}, but that is not an all-clear. It can’t see between teeth or under gums, and it makes mistakes. If anything hurts, bleeds or has changed, see a dentist.`}
        />
      )}
      <WatchSpotOffer photo={photo} labels={reading.visionLabels} />
      <ReadingAdvice reading={reading} />
    </>
  );
}
