import { useRef, useState } from 'react';

import { isAbortError } from '../domain/operations/abortError';
import { isStorageFullError } from '../domain/storage/isStorageFullError';
import { useAppWindow } from './appWindow';
import { useDialogs } from './dialogs';
import { useSharedState } from './sharedState';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

function describeCommonFailure(error: unknown): string {
  return isStorageFullError(error)
    ? 'This device is out of storage. Nothing was lost. Free up some space, then try again.'
    : 'Something went wrong. Nothing was lost. Please try again.';
}

/**
 * Wraps what a control does. A press while `perform` runs is ignored, and a failure is shown under
 * `failureTitle`. `describeFailure` can name a cause that is particular to the feature.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
  failureTitle: string,
  describeFailure?: (error: unknown) => string | null,
): Action<Args> {
  const { appLock, windowManager } = useSharedState();
  const { windowId } = useAppWindow();
  const { showMessage } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second press through before the next render.
  const isRunningRef = useRef(false);

  async function runOnce(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      // Share sheets, pickers and prompts open in the focused window.
      if (windowManager.canOpenWindows()) await windowManager.focusWindow(windowId);
      await appLock.runWithGracePeriod(() => perform(...args));
    } catch (error) {
      if (isAbortError(error)) return;
      const message = describeFailure?.(error) ?? describeCommonFailure(error);
      void showMessage({ title: failureTitle, message });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(args), isRunning };
}
