import type { LifecycleState } from './appLifecycle';
import type { Unsubscribe } from './subscription';

/** The id of the only window on a platform that has one. */
export const DEFAULT_WINDOW_ID = 'main';

export type WindowState = LifecycleState | 'closed';

export interface WindowManager {
  canOpenWindows(): boolean;
  openWindow(): Promise<void>;
  getWindowState(windowId: string): WindowState;
  subscribe(listener: (windowId: string, state: WindowState) => void): Unsubscribe;
  /** Makes this window the one in which the next share sheet, picker or prompt opens. */
  focusWindow(windowId: string): Promise<void>;
}
