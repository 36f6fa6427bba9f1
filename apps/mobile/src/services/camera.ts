import type { Ref } from 'react';

import type { ImageFile } from './imageProcessor';

export type CameraPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermission {
  getStatus(): Promise<CameraPermissionStatus>;
  /** Shows the system prompt if the platform still allows one. */
  requestAccess(): Promise<CameraPermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export type CameraFacing = 'front' | 'back';

export interface CameraHandle {
  /** Writes an unmirrored photo to a temporary file. */
  takePicture(): Promise<ImageFile>;
}

/** The view fills its parent. Its preview is mirrored when `facing` is `front`. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  isFlashOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}
