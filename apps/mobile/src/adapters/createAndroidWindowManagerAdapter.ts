import type { AppLifecycle } from '../services/appLifecycle';
import { DEFAULT_WINDOW_ID, type WindowManager } from '../services/windowManager';

/** React Native tracks one activity, so the only window has the state of the process. */
export function createAndroidWindowManagerAdapter(appLifecycle: AppLifecycle): WindowManager {
  return {
    canOpenWindows: () => false,
    openWindow: () => Promise.reject(new Error('Android supports one window')),
    getWindowState: () => appLifecycle.getState(),
    subscribe: (listener) => appLifecycle.subscribe((state) => listener(DEFAULT_WINDOW_ID, state)),
    focusWindow: () => Promise.resolve(),
  };
}
