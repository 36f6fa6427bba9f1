import { useSyncExternalStore } from 'react';

import type { WindowState } from '../services/windowManager';
import { useAppWindow } from './appWindow';
import { useSharedState } from './sharedState';

export function useWindowState(): WindowState {
  const { windowManager } = useSharedState();
  const { windowId } = useAppWindow();
  return useSyncExternalStore(windowManager.subscribe, () =>
    windowManager.getWindowState(windowId),
  );
}
