import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useQuery } from '../../../appWindow/useQuery';
import { BackupReminder } from '../../../components/backup/BackupReminder';
import { PhotoChooserSheet } from '../../../components/photos/PhotoChooserSheet';
import { WatchingSection } from '../../../components/lesions/WatchingSection';
import { ReadPhotoButton } from '../../../components/photoReadings/ReadPhotoButton';
import type { PhotoEntry, PhotoView } from '../../../domain/photos/photo';
import { getPairOverview, replacePairPhoto, type PairSide } from '../../../domain/photos/photoPair';
import { PHOTO_VIEW_LABELS, type PhotoFilter } from '../../../domain/photos/photoViews';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { space } from '../../../ui/tokens';
import { DateChips } from './DateChips';
import { PairPhotos } from './PairPhotos';

interface JournalOverviewProps {
  onAddPhoto: (photoView: PhotoView) => void;
  onTakeSet: () => void;
  onOpenLibrary: (photoView: PhotoView) => void;
}

interface Selection {
  /** Null until the user picks a view. */
  filter: PhotoFilter | null;
  /** Empty until the user picks a date. */
  photoIds: string[];
  /** The side that the next date replaces. */
  side: PairSide;
}

const DEFAULT_SELECTION: Selection = { filter: null, photoIds: [], side: 'older' };

export function JournalOverview({
  onAddPhoto,
  onTakeSet,
  onOpenLibrary,
}: JournalOverviewProps): ReactElement | null {
  const navigation = useNavigation();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const overview = useQuery(getPairOverview, selection.filter, selection.photoIds);
  if (!overview) return null;

  const { viewsInUse, filter, pair, chipPhotos, hasEarlierPhotos } = overview;
  const { older, newer } = pair;
  const addPhoto = (): void => onAddPhoto(newer.photoView);

  function choosePhoto(photo: PhotoEntry): void {
    setSelection({ filter, ...replacePairPhoto(pair, selection.side, photo) });
    setIsChooserOpen(false);
  }

  return (
    <>
      <ChipRow>
        {['all' as const, ...viewsInUse].map((option) => (
          <Chip
            key={option}
            label={PHOTO_VIEW_LABELS[option]}
            isSelected={option === filter}
            onPress={() => setSelection({ ...DEFAULT_SELECTION, filter: option })}
          />
        ))}
      </ChipRow>
      <Card isPadded style={styles.pairCard}>
        <PairPhotos
          pair={pair}
          isViewShown={filter === 'all'}
          selectedSide={selection.side}
          onSelectSide={(side) => setSelection({ ...selection, side })}
          onOpenPhoto={({ id }) => navigation.navigate('PhotoDetail', { photoId: id })}
          onAddPhoto={addPhoto}
        />
        {older && (
          <DateChips
            key={filter}
            photos={chipPhotos}
            pair={pair}
            isViewShown={filter === 'all'}
            onChoosePhoto={choosePhoto}
            onShowAllDates={hasEarlierPhotos ? () => setIsChooserOpen(true) : undefined}
          />
        )}
        <ButtonRow>
          {older && (
            <Button
              label="Compare"
              icon={Columns2}
              variant="secondary"
              onPress={() =>
                navigation.navigate('Compare', { olderPhotoId: older.id, newerPhotoId: newer.id })
              }
            />
          )}
          <Button label="Add photo" icon={Camera} onPress={addPhoto} />
        </ButtonRow>
      </Card>
      <ReadPhotoButton photo={newer} isDateShown />
      <WatchingSection />
      <BackupReminder />
      <SectionHeader title="More ways to add" />
      <Card>
        <ListRow
          icon={LayoutGrid}
          title="Take a full set"
          subtitle="Five guided views, about a minute"
          hasChevron
          onPress={onTakeSet}
        />
        <ListRow
          icon={Images}
          title="Choose from library"
          subtitle="Older photos keep their dates"
          hasChevron
          onPress={() => onOpenLibrary(newer.photoView)}
        />
      </Card>
      {isChooserOpen && (
        <PhotoChooserSheet
          filter={filter}
          currentPhoto={pair[selection.side] ?? newer}
          onChoosePhoto={choosePhoto}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pairCard: { padding: space.md, gap: space.xs } });
