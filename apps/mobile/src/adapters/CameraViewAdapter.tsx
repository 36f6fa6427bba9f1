import { CameraView, type FlashMode } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraFacing, CameraViewProps } from '../services/camera';

/** A front camera has no flash unit, so the screen lights the photo. */
const FLASH_MODES: Record<CameraFacing, FlashMode> = { front: 'screen', back: 'on' };

export function CameraViewAdapter({
  ref,
  facing,
  isFlashOn,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 1, exif: false });
      if (!picture) throw new Error(`Camera returned no picture: facing=${facing}`);
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={isFlashOn ? FLASH_MODES[facing] : 'off'}
      mirror={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`Camera failed to start: ${message}`))}
    />
  );
}
