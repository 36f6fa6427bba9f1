import type { ComponentType, ReactElement } from 'react';

import { useHasWindowClosed } from './appWindow/useHasWindowClosed';
import { createLauncher, type Launcher } from './createLauncher';
import type { Services } from './services/services';
import { DEFAULT_WINDOW_ID } from './services/windowManager';
import { WindowShell } from './WindowShell';

export interface WindowProps {
  /** Set by the scene delegate on iOS. */
  windowId?: string;
}

export interface App {
  /** Mounted once per window. */
  WindowRoot: ComponentType<WindowProps>;
  launcher: Launcher;
}

/** Starts what all windows share. Everything that belongs to one window lives in `WindowRoot`. */
export function createApp(services: Services): App {
  const launcher = createLauncher(services);
  void launcher.launch();

  function WindowRoot({ windowId = DEFAULT_WINDOW_ID }: WindowProps): ReactElement | null {
    const hasClosed = useHasWindowClosed(services.windowManager, windowId);
    if (hasClosed) return null;
    return <WindowShell windowId={windowId} services={services} launcher={launcher} />;
  }

  return { WindowRoot, launcher };
}
