import { useEffect, useState } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useWindowState } from '../../appWindow/useWindowState';

interface CameraAccess {
  isDenied: boolean;
  /** Resolves with whether the camera may be used. */
  requestAccess: () => Promise<boolean>;
  openSystemSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useSharedState();
  const windowState = useWindowState();
  const [isDenied, setIsDenied] = useState(false);

  // The user can change the permission in the system's settings and come back.
  useEffect(() => {
    if (windowState !== 'active') return;
    void cameraPermission.getStatus().then((status) => setIsDenied(status === 'denied'));
  }, [cameraPermission, windowState]);

  async function requestAccess(): Promise<boolean> {
    const status = await cameraPermission.requestAccess();
    setIsDenied(status === 'denied');
    return status === 'granted';
  }

  const { run: openSystemSettings } = useAction(
    () => cameraPermission.openSystemSettings(),
    'Settings couldn’t be opened',
  );

  return { isDenied, requestAccess, openSystemSettings };
}
