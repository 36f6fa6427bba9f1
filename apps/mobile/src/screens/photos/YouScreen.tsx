import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import type { PhotoView } from '../../domain/photos/photo';
import { getLatestPhoto } from '../../domain/photos/photoRepository';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { ImportProgressDialog } from './ImportProgressDialog';
import { usePhotoImport } from './usePhotoImport';
import { EmptyJournal } from './you/EmptyJournal';
import { JournalOverview } from './you/JournalOverview';
import { UnsavedDraftsBanner } from './you/UnsavedDraftsBanner';
import { useCameraAccess } from './you/useCameraAccess';

export function YouScreen(): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const latestPhoto = useQuery(getLatestPhoto);
  const cameraAccess = useCameraAccess();
  const { openLibrary, progress } = usePhotoImport((importFailures) =>
    navigation.navigate('ConfirmPhotos', { importFailures }),
  );

  const { run: addPhoto } = useAction(async (photoView: PhotoView, isSet: boolean) => {
    if (await cameraAccess.requestAccess()) navigation.navigate('Camera', { photoView, isSet });
    else openLibrary(photoView);
  }, 'The camera couldn’t be opened');

  return (
    <Screen isFullWidth contentStyle={styles.content}>
      <TabHeader title="You" eyebrow={dateFormatter.formatDate(currentDate, 'weekdayDayMonth')} />
      <UnsavedDraftsBanner isHidden={progress !== null} />
      {cameraAccess.isDenied && (
        <Banner
          tone="warning"
          title="Camera access is off"
          message="Turn it on in Settings to take photos here. Until then, Add photo opens your library."
          action={{ label: 'Open Settings', onPress: cameraAccess.openSystemSettings }}
        />
      )}
      {latestPhoto ? (
        <JournalOverview
          // A new latest photo discards the chosen view and pair, so that the new photo shows.
          key={latestPhoto.id}
          onAddPhoto={(photoView) => addPhoto(photoView, false)}
          onTakeSet={() => addPhoto('front', true)}
          onOpenLibrary={openLibrary}
        />
      ) : (
        <EmptyJournal
          onAddPhoto={() => addPhoto('front', false)}
          onOpenLibrary={() => openLibrary('front')}
        />
      )}
      {progress && <ImportProgressDialog {...progress} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Wider than the text measure, so that a tablet shows larger photos.
  content: { width: '100%', maxWidth: 900, alignSelf: 'center' },
});
