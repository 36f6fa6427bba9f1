import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Scan from 'lucide-react-native/icons/scan';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { listTimeLapseFrames, type TimeLapsePhotos } from '../../domain/photoComparison/timeLapse';
import { formatCount } from '../../domain/text/formatCount';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/tokens';
import { FractionSlider } from './FractionSlider';
import { TimeLapseStage } from './TimeLapseStage';
import { useTimeLapsePlayback } from './useTimeLapsePlayback';
import { ViewerScreen } from './ViewerScreen';

interface TimeLapsePlayerProps extends TimeLapsePhotos {
  header: ReactNode;
}

export function TimeLapsePlayer({
  header,
  photos,
  totalPhotoCount,
}: TimeLapsePlayerProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const frames = useQuery(listTimeLapseFrames, photos);
  const playback = useTimeLapsePlayback(frames.length);
  const { frameIndex, isPlaying, progress } = playback;
  const photo = photos[frameIndex];
  const date = photo ? dateFormatter.formatDate(photo.localDate, 'full') : '';

  const unalignedCount = frames.filter(({ isAligned }) => !isAligned).length;
  const firstUnalignedIndex = frames.findIndex(({ isAligned }) => !isAligned);
  const [unalignedPhoto, photoAfterUnaligned] = photos.slice(firstUnalignedIndex);

  return (
    <ViewerScreen
      header={header}
      stage={
        <TimeLapseStage
          frames={frames}
          frameIndex={frameIndex}
          progress={progress}
          label={`Photo of ${date}`}
        />
      }
      footer={
        <View style={styles.controls}>
          <IconButton
            icon={StepBack}
            label="Previous photo"
            isDisabled={frameIndex === 0}
            onPress={() => playback.showFrame(frameIndex - 1)}
          />
          <Button
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? () => playback.showFrame(frameIndex) : playback.play}
            style={styles.playButton}
          />
          <IconButton
            icon={StepForward}
            label="Next photo"
            isDisabled={frameIndex === frames.length - 1}
            onPress={() => playback.showFrame(frameIndex + 1)}
          />
        </View>
      }
    >
      <View style={styles.caption}>
        <AppText variant="heading" align="center">
          {date}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center" isTabular>
          Photo {frameIndex + 1} of {frames.length}
          {totalPhotoCount > frames.length && `, spaced evenly across your ${totalPhotoCount}`}
        </AppText>
      </View>
      <FractionSlider
        label="Date"
        fraction={progress}
        stepCount={frames.length - 1}
        valueText={date}
        onSlideStart={playback.pause}
      />
      {unalignedPhoto && photoAfterUnaligned && (
        <Card>
          <ListRow
            icon={Scan}
            title={`${formatCount(unalignedCount, 'photo')} not lined up`}
            subtitle="Line them up for steadier playback"
            hasChevron
            onPress={() => {
              playback.showFrame(firstUnalignedIndex);
              navigation.navigate('AdjustAlignment', {
                olderPhotoId: unalignedPhoto.id,
                newerPhotoId: photoAfterUnaligned.id,
              });
            }}
          />
        </Card>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        Colors can change with the light.
      </AppText>
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: space.xl },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  playButton: { flex: 1 },
});
