import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSharedState } from '../../../appWindow/sharedState';
import { useAction } from '../../../appWindow/useAction';
import { useSetting } from '../../../appWindow/useSetting';
import type { PhotoEntry, PhotoView } from '../../../domain/photos/photo';
import { isStorageFullError } from '../../../domain/storage/isStorageFullError';
import type { CameraHandle } from '../../../services/camera';
import type { ImageFile } from '../../../services/imageProcessor';
import { Chip } from '../../../ui/Chip';
import { layout, space } from '../../../ui/tokens';
import { ShutterBar } from './ShutterBar';
import { useCountdown } from './useCountdown';
import { Viewfinder } from './Viewfinder';
import { ViewInstruction } from './ViewInstruction';

interface CapturePanelProps {
  photoView: PhotoView;
  /** The photo to line up with. */
  previousPhoto: PhotoEntry | null;
  isFlashOn: boolean;
  /** Stores the picture. The shutter stays disabled until it settles, and a failure is shown. */
  onPicture: (picture: ImageFile) => Promise<void>;
  onCameraError: (error: Error) => void;
  /** The control to the left of the shutter. */
  renderSecondaryControl: (isBusy: boolean) => ReactNode;
}

const SELF_TIMER_SECONDS = 3;

function describeCaptureFailure(error: unknown): string | null {
  if (isStorageFullError(error)) return null;
  return 'The camera didn’t deliver a picture. Your other photos and notes are safe. Please try again.';
}

/** The live camera with its guides and shutter. It knows nothing of where a picture is stored. */
export function CapturePanel({
  photoView,
  previousPhoto,
  isFlashOn,
  onPicture,
  onCameraError,
  renderSecondaryControl,
}: CapturePanelProps): ReactElement {
  const { CameraView, haptics, settings } = useSharedState();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  // Remembered, because photos taken through the same lens compare best.
  const facing = useSetting('cameraFacing');
  const [isOutlineShown, setIsOutlineShown] = useState(true);
  const [isOverlayShown, setIsOverlayShown] = useState(true);
  const [isTimerOn, setIsTimerOn] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  const capture = useAction(
    async () => {
      const picture = await cameraRef.current?.takePicture();
      if (!picture) return;
      haptics.playHaptic('impact');
      await onPicture(picture);
    },
    'The photo couldn’t be taken',
    describeCaptureFailure,
  );
  const switchFacing = useAction(
    () => settings.update({ cameraFacing: facing === 'front' ? 'back' : 'front' }),
    'The camera couldn’t be switched',
  );
  const countdown = useCountdown(capture.run);
  const isCountingDown = countdown.remainingSeconds !== null;

  function handleShutterPress(): void {
    if (isCountingDown) countdown.cancel();
    else if (isTimerOn) countdown.start(SELF_TIMER_SECONDS);
    else capture.run();
  }

  return (
    <>
      <Viewfinder
        photoView={photoView}
        isOutlineShown={isOutlineShown}
        overlayPhoto={isOverlayShown ? previousPhoto : null}
        isPreviewMirrored={facing === 'front'}
        remainingSeconds={countdown.remainingSeconds}
      >
        <CameraView
          ref={cameraRef}
          facing={facing}
          isFlashOn={isFlashOn}
          onReady={handleReady}
          onError={onCameraError}
        />
      </Viewfinder>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.guide}
        contentContainerStyle={styles.guideContent}
      >
        <ViewInstruction photoView={photoView} isPreviewMirrored={facing === 'front'} />
        <View style={styles.options}>
          <Chip
            label="Outline"
            isSelected={isOutlineShown}
            onPress={() => setIsOutlineShown(!isOutlineShown)}
          />
          {previousPhoto && (
            <Chip
              label="Last photo"
              isSelected={isOverlayShown}
              onPress={() => setIsOverlayShown(!isOverlayShown)}
            />
          )}
          <Chip
            label={`${SELF_TIMER_SECONDS} s timer`}
            isSelected={isTimerOn}
            onPress={() => setIsTimerOn(!isTimerOn)}
          />
        </View>
      </ScrollView>
      <ShutterBar
        facing={facing}
        isCountingDown={isCountingDown}
        isDisabled={!isReady || capture.isRunning}
        onPressShutter={handleShutterPress}
        onSwitchFacing={switchFacing.run}
        leading={renderSecondaryControl(isCountingDown || capture.isRunning)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the guide scrolls, so that the viewfinder and the shutter stay on screen.
  guide: { flexGrow: 0, flexShrink: 1 },
  guideContent: { gap: space.sm, paddingTop: space.md, paddingHorizontal: layout.screenMargin },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingBottom: space.xs,
  },
});
