import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import {
  getComparedPair,
  getPairFilter,
  type ComparedPair,
} from '../../domain/photoComparison/comparedPair';
import type { PhotoEntry } from '../../domain/photos/photo';
import { replacePairPhoto, type PairSide } from '../../domain/photos/photoPair';
import { listPhotoIds } from '../../domain/photos/photoRepository';
import { getSubjectLabel } from '../../domain/photos/photoViews';
import type { ScreenProps } from '../../routeTypes';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { layout, space } from '../../ui/tokens';
import { ComparisonNotes } from './ComparisonNotes';
import { ComparisonStage, type ComparisonMode } from './ComparisonStage';
import { DeletedPhotoScreen } from './DeletedPhotoScreen';
import { Filmstrip } from './Filmstrip';
import { PairCaptions } from './PairCaptions';
import { SharePairSheet } from './SharePairSheet';
import { usePairAlignment } from './usePairAlignment';
import { ViewerScreen } from './ViewerScreen';

interface PairComparisonProps extends ScreenProps<'Compare'> {
  pair: ComparedPair;
}

const MODE_OPTIONS: { value: ComparisonMode; label: string }[] = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
  { value: 'fade', label: 'Fade' },
];

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { olderPhotoId, newerPhotoId, isWatchedSpot = false } = route.params;
  const pair = useQuery(getComparedPair, [olderPhotoId, newerPhotoId], isWatchedSpot);
  if (!pair) return <DeletedPhotoScreen onBack={navigation.goBack} />;
  return <PairComparison pair={pair} navigation={navigation} route={route} />;
}

function PairComparison({ pair, navigation, route }: PairComparisonProps): ReactElement {
  const { documentFiles } = useSharedState();
  const hasBothFiles = [pair.older, pair.newer].every(({ localUri }) =>
    documentFiles.hasFile(localUri),
  );
  const [mode, setMode] = useState<ComparisonMode>(hasBothFiles ? 'slider' : 'sideBySide');
  const [selectedSide, setSelectedSide] = useState<PairSide>('older');
  const [isSharing, setIsSharing] = useState(false);
  // Fixed at opening, so that the filmstrip keeps its photos while the pair changes.
  const [filter] = useState(() => getPairFilter(pair));
  const { lesionId } = pair.newer;
  const photoIds = useQuery(listPhotoIds, lesionId ? { lesionId } : filter);
  const alignment = usePairAlignment(pair);

  function selectPhoto(photo: PhotoEntry): void {
    const replacement = replacePairPhoto(pair, selectedSide, photo);
    // Either order will do, since `getComparedPair` sorts by date.
    const [olderPhotoId, newerPhotoId] = replacement.photoIds;
    navigation.setParams({ olderPhotoId, newerPhotoId });
    setSelectedSide(replacement.side);
  }

  const openEditor = (): void => navigation.navigate('AdjustAlignment', route.params);
  const openTimeLapse =
    filter === 'all' || pair.isScaleFixed
      ? undefined
      : (): void => navigation.navigate('TimeLapse', { photoView: filter });

  return (
    <ViewerScreen
      header={
        <>
          <ScreenHeader
            title={filter === 'all' ? 'Compare' : getSubjectLabel(pair.newer)}
            onBack={navigation.goBack}
            trailing={
              <IconButton
                icon={Share}
                label="Share both photos"
                isDisabled={!hasBothFiles}
                onPress={() => setIsSharing(true)}
              />
            }
          />
          <View style={styles.modes}>
            <SegmentedControl
              label="Comparison mode"
              options={MODE_OPTIONS}
              value={mode}
              onChange={setMode}
            />
          </View>
        </>
      }
      stage={<ComparisonStage key={mode} mode={mode} pair={pair} transform={alignment.transform} />}
    >
      <PairCaptions
        pair={pair}
        alignment={alignment}
        selectedSide={selectedSide}
        onSelectSide={setSelectedSide}
        onAdjust={openEditor}
      />
      {photoIds.length > 2 && <Filmstrip photoIds={photoIds} pair={pair} onSelect={selectPhoto} />}
      <ComparisonNotes
        pair={pair}
        alignment={alignment}
        hasBothFiles={hasBothFiles}
        onAdjust={openEditor}
        onOpenTimeLapse={openTimeLapse}
      />
      {isSharing && (
        <SharePairSheet pair={pair} alignment={alignment} onClose={() => setIsSharing(false)} />
      )}
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  modes: {
    width: '100%',
    maxWidth: layout.maxContentWidth - 2 * layout.screenMargin,
    alignSelf: 'center',
    paddingBottom: space.sm,
  },
});
