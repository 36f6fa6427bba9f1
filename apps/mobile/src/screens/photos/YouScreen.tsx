import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { WatchingSection } from '../../components/lesions/WatchingSection';
import { useAddPhoto } from '../../components/photos/useAddPhoto';
import { listActiveLesions } from '../../domain/lesions/lesionRepository';
import { getLatestPhoto } from '../../domain/photos/photoRepository';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { EmptyJournal } from './you/EmptyJournal';
import { JournalOverview } from './you/JournalOverview';
import { UnsavedDraftsBanner } from './you/UnsavedDraftsBanner';
import { UpcomingVisit } from './you/UpcomingVisit';

export function YouScreen(): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const latestPhoto = useQuery(getLatestPhoto);
  const hasActiveLesions = useQuery(listActiveLesions).length > 0;
  const { addPhoto, openLibrary, isImporting, notices } = useAddPhoto();

  return (
    <Screen isFullWidth contentStyle={styles.content}>
      <TabHeader title="You" eyebrow={dateFormatter.formatDate(currentDate, 'weekdayDayMonth')} />
      <UnsavedDraftsBanner isHidden={isImporting} />
      {notices}
      <UpcomingVisit />
      {latestPhoto ? (
        <JournalOverview
          // A new latest photo discards the chosen view and pair, so that the new photo shows.
          key={latestPhoto.id}
          onAddPhoto={(photoView) => addPhoto({ photoView })}
          onTakeSet={() => addPhoto({ photoView: 'front' }, true)}
          onOpenLibrary={(photoView) => openLibrary({ photoView })}
        />
      ) : (
        <>
          {/* A spot's advice must not be below the fold of an empty state. */}
          {hasActiveLesions && <WatchingSection />}
          <EmptyJournal
            onAddPhoto={() => addPhoto({ photoView: 'front' })}
            onOpenLibrary={() => openLibrary({ photoView: 'front' })}
            onRestoreBackup={() => navigation.navigate('Backup')}
          />
          {!hasActiveLesions && <WatchingSection />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Wider than the text measure, so that a tablet shows larger photos.
  content: { width: '100%', maxWidth: 900, alignSelf: 'center' },
});
