import { createElement, useEffect, useImperativeHandle, type ComponentType } from 'react';

import type { CameraViewProps } from '../../src/services/camera';
import type { ImageSize } from '../../src/services/imageProcessor';
import type { FakeDisk } from './createFakeDisk';
import { createFakeJpeg } from './fakeImage';

export interface CameraScene extends ImageSize {
  bytes: Uint8Array;
}

export interface FakeCamera {
  /** What the lens sees. Without it the preview is blank and a picture is a small test pattern. */
  scene: CameraScene | null;
  startError: Error | null;
  captureError: Error | null;
  CameraView: ComponentType<CameraViewProps>;
}

const SENSOR_SIZE = { width: 3024, height: 4032 };

/** Its view is a plain image element, so that Node tests can load it without React Native. */
export function createFakeCamera(disk: FakeDisk): FakeCamera {
  let pictureCount = 0;

  function getSceneUri({ bytes }: CameraScene): string {
    const path = 'camera/scene.jpg';
    if (!disk.hasFile(path)) disk.writeFile(path, bytes);
    return disk.getUri(path);
  }

  const camera: FakeCamera = {
    scene: null,
    startError: null,
    captureError: null,
    CameraView: function FakeCameraView({ ref, facing, onReady, onError }) {
      useImperativeHandle(ref, () => ({
        async takePicture() {
          if (camera.captureError) throw camera.captureError;
          pictureCount += 1;
          const path = `cache/Camera/${pictureCount}.jpg`;
          const { width, height } = camera.scene ?? SENSOR_SIZE;
          disk.writeFile(path, camera.scene?.bytes ?? createFakeJpeg(SENSOR_SIZE));
          return { uri: disk.getUri(path), width, height };
        },
      }));

      useEffect(() => {
        if (camera.startError) onError(camera.startError);
        else onReady();
      }, [onReady, onError]);

      if (!camera.scene) return null;
      return createElement('img', {
        alt: '',
        src: getSceneUri(camera.scene),
        style: {
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: facing === 'front' ? 'scaleX(-1)' : 'none',
        },
      });
    },
  };
  return camera;
}
