import { Platform } from 'react-native';

import { getIosModule } from '../../modules/journal-platform';
import type { WindowManager } from '../services/windowManager';

/** Each window is a scene, and its id is the scene session's persistent identifier. */
export function createIosWindowManagerAdapter(): WindowManager {
  const nativeModule = getIosModule();
  return {
    canOpenWindows: () => Platform.OS === 'ios' && Platform.isPad,
    openWindow: () => nativeModule.openWindow(),
    getWindowState: (windowId) => nativeModule.getWindowStates()[windowId] ?? 'closed',
    subscribe(listener) {
      const subscription = nativeModule.addListener('onWindowStateChange', ({ windowId, state }) =>
        listener(windowId, state),
      );
      return () => subscription.remove();
    },
    focusWindow: (windowId) => nativeModule.makeWindowKey(windowId),
  };
}
