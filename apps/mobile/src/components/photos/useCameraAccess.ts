import { useEffect, useState } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useWindowState } from '../../appWindow/useWindowState';
import type { CameraPermissionStatus } from '../../services/camera';

interface CameraAccess {
  /** Null until the system has answered. */
  status: CameraPermissionStatus | null;
  /** Resolves with whether the camera may be used. Call it in an action, which holds off app lock. */
  requestAccess: () => Promise<boolean>;
  openSystemSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useSharedState();
  const windowState = useWindowState();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);

  // The user can change the permission in the system's settings and come back.
  useEffect(() => {
    if (windowState !== 'active') return;
    void cameraPermission.getStatus().then(setStatus);
  }, [cameraPermission, windowState]);

  async function requestAccess(): Promise<boolean> {
    const answer = await cameraPermission.requestAccess();
    setStatus(answer);
    return answer === 'granted';
  }

  const { run: openSystemSettings } = useAction(
    () => cameraPermission.openSystemSettings(),
    'Settings couldn’t be opened',
  );

  return { status, requestAccess, openSystemSettings };
}
