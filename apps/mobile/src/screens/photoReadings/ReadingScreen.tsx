import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useQuery } from '../../appWindow/useQuery';
import { DiagnosisNotice } from '../../components/photoReadings/DiagnosisNotice';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import { deleteReading, getReading } from '../../domain/photoReadings/readingRepository';
import { getPhoto } from '../../domain/photos/photoRepository';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { NewReading } from './NewReading';
import { ReadingPhotoHeader } from './ReadingPhotoHeader';
import { SavedReading } from './SavedReading';

/** Shows the reading `readingId`. Without one it runs a new reading, and then shows that. */
export function ReadingScreen({ navigation, route }: ScreenProps<'Reading'>): ReactElement {
  const { photoId, readingId } = route.params;
  const { database } = useSharedState();
  const { chooseAction } = useDialogs();
  const photo = useQuery(getPhoto, photoId);
  const reading = useQuery(getReading, readingId ?? '');
  const showReading = useCallback(
    (id: string | undefined) => navigation.setParams({ readingId: id }),
    [navigation],
  );

  const retry = useAction((failedReadingId: string) => {
    deleteReading(database, failedReadingId);
    showReading(undefined);
  }, 'Couldn’t start the reading');

  const showOptions = useAction(async (shownReadingId: string) => {
    const action = await chooseAction({
      title: 'This reading',
      message: 'Deleting it keeps the photo and your visit questions.',
      actions: [
        { value: 'repeat', label: 'Read again', icon: RotateCw },
        { value: 'delete', label: 'Delete reading', icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'repeat') showReading(undefined);
    if (action === 'delete') {
      deleteReading(database, shownReadingId);
      navigation.goBack();
    }
  }, 'Couldn’t delete the reading');

  const isDeleted = !photo || (readingId !== undefined && !reading);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Reading"
          onBack={navigation.goBack}
          trailing={
            reading && (
              <IconButton
                icon={Ellipsis}
                label="Reading options"
                onPress={() => showOptions.run(reading.id)}
              />
            )
          }
        />
      }
      footer={<DiagnosisNotice />}
      footerColor="warningContainer"
    >
      {isDeleted ? (
        <EmptyState
          icon={ImageOff}
          title={photo ? 'This reading was deleted' : 'This photo was deleted'}
          message="It’s no longer in your journal."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <ReadingPhotoHeader photo={photo} isRead={reading?.status === 'done'} />
          <UrgentHelpCard text={photo.note} />
          {reading ? (
            <SavedReading photo={photo} reading={reading} onRetry={() => retry.run(reading.id)} />
          ) : (
            <NewReading photo={photo} onSaved={showReading} />
          )}
          <Card>
            <UrgentHelpRow />
          </Card>
        </>
      )}
    </Screen>
  );
}
