import { useEffect, useReducer, useState } from 'react';

import { useIsScreenFocused } from '../ui/useIsScreenFocused';
import { useWindowState } from './useWindowState';

interface AsyncRead<Value> {
  /** The last value read. It is kept while a newer read is running, and is null after a failure. */
  value: Value | null;
  hasFailed: boolean;
  reload: () => void;
}

/**
 * Reads a value that can change outside the app, such as a permission. The read is repeated
 * whenever `read` changes or the user returns to the screen, so `read` must be memoized.
 */
export function useAsyncRead<Value>(read: () => Promise<Value>): AsyncRead<Value> {
  const [result, setResult] = useState({ value: null as Value | null, hasFailed: false });
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);
  const isFocused = useIsScreenFocused();
  const isActive = useWindowState() === 'active';

  useEffect(() => {
    if (!isFocused || !isActive) return;
    let isCurrent = true;
    read().then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      () => isCurrent && setResult({ value: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, isFocused, isActive, reloadCount]);

  return { ...result, reload };
}
