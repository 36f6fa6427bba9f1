import Film from 'lucide-react-native/icons/film';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { useSetting } from '../../appWindow/useSetting';
import {
  analyzeTimeLapse,
  getTimeLapsePhotos,
  type TimeLapsePhotos,
} from '../../domain/photoComparison/timeLapse';
import { PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TimeLapseOffer } from './TimeLapseOffer';
import { TimeLapsePlayer } from './TimeLapsePlayer';
import { ViewerScreen } from './ViewerScreen';

interface PreparedTimeLapseProps {
  header: ReactNode;
  timeLapse: TimeLapsePhotos;
}

export function TimeLapseScreen({ navigation, route }: ScreenProps<'TimeLapse'>): ReactElement {
  const { photoView } = route.params;
  const isProActive = useSetting('proActive');
  const timeLapse = useQuery(getTimeLapsePhotos, photoView);
  const header = (
    <ScreenHeader title={`${PHOTO_VIEW_LABELS[photoView]} time-lapse`} onBack={navigation.goBack} />
  );

  if (timeLapse.photos.length < 2) {
    return (
      <ViewerScreen header={header}>
        <EmptyState
          icon={Film}
          title="Not enough photos yet"
          message="A time-lapse needs at least two photos of this view."
        >
          <Button label="Add photo" onPress={() => navigation.navigate('Camera', { photoView })} />
        </EmptyState>
      </ViewerScreen>
    );
  }
  if (!isProActive) {
    return (
      <ViewerScreen header={header}>
        <TimeLapseOffer photos={timeLapse.photos} />
      </ViewerScreen>
    );
  }
  return <PreparedTimeLapse header={header} timeLapse={timeLapse} />;
}

/** Shows the progress of lining the photos up, then the player. */
function PreparedTimeLapse({ header, timeLapse }: PreparedTimeLapseProps): ReactElement {
  const context = useSharedState();
  const [progress, setProgress] = useState(0);
  const [preparedTimeLapse, setPreparedTimeLapse] = useState<TimeLapsePhotos | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void analyzeTimeLapse(context, timeLapse.photos, controller.signal, setProgress).then(() => {
      if (!controller.signal.aborted) setPreparedTimeLapse(timeLapse);
    });
    return () => controller.abort();
  }, [context, timeLapse]);

  if (preparedTimeLapse === timeLapse) return <TimeLapsePlayer header={header} {...timeLapse} />;
  return (
    <ViewerScreen header={header}>
      <EmptyState
        icon={Film}
        title="Lining up your photos"
        message="This happens on this device. It will be quicker next time."
      >
        <ProgressBar label="Lining up your photos" progress={progress} />
      </EmptyState>
    </ViewerScreen>
  );
}
