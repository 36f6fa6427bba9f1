import { useEffect, useState } from 'react';

import type { WindowManager } from '../services/windowManager';

/**
 * React Native unmounts a root when its view is deallocated, and expo-splash-screen retains the
 * first window's view for the life of the process. The result stays true because a scene that
 * reconnects with the same `windowId` gets a new root.
 */
export function useHasWindowClosed(windowManager: WindowManager, windowId: string): boolean {
  const [hasClosed, setHasClosed] = useState(false);
  useEffect(
    () =>
      windowManager.subscribe((changedWindowId, state) => {
        if (changedWindowId === windowId && state === 'closed') setHasClosed(true);
      }),
    [windowManager, windowId],
  );
  return hasClosed;
}
