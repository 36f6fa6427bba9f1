import type { AppLifecycle } from '../../src/services/appLifecycle';
import { createEmitter } from '../../src/services/subscription';
import {
  DEFAULT_WINDOW_ID,
  type WindowManager,
  type WindowState,
} from '../../src/services/windowManager';

/** Every open window follows `appLifecycle`; `setWindowState` changes a single one. */
export interface FakeWindowManager extends WindowManager {
  supportsMultipleWindows: boolean;
  focusedWindowId: string | null;
  listWindowIds(): string[];
  setWindowState(windowId: string, state: WindowState): void;
}

export function createFakeWindowManager(appLifecycle: AppLifecycle): FakeWindowManager {
  const changes = createEmitter<[string, WindowState]>();
  const windowStates = new Map<string, WindowState>([[DEFAULT_WINDOW_ID, 'active']]);

  const windowManager: FakeWindowManager = {
    supportsMultipleWindows: false,
    focusedWindowId: null,
    canOpenWindows: () => windowManager.supportsMultipleWindows,
    async openWindow() {
      windowManager.setWindowState(`window-${windowStates.size + 1}`, 'active');
    },
    getWindowState: (windowId) => windowStates.get(windowId) ?? 'closed',
    subscribe: changes.subscribe,
    async focusWindow(windowId) {
      windowManager.focusedWindowId = windowId;
    },
    listWindowIds: () => [...windowStates.keys()].filter((id) => windowStates.get(id) !== 'closed'),
    setWindowState(windowId, state) {
      windowStates.set(windowId, state);
      changes.emit(windowId, state);
    },
  };

  appLifecycle.subscribe((state) => {
    for (const id of windowManager.listWindowIds()) windowManager.setWindowState(id, state);
  });
  return windowManager;
}
