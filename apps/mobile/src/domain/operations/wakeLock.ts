import type { KeepAwake } from '../../services/keepAwake';

export interface WakeLock {
  /** Keeps the screen on while `isHeld`. Repeating the current value does nothing. */
  setIsHeld(isHeld: boolean): void;
}

/** For work that survives a screen lock, so a refused request is ignored. */
export function createWakeLock(keepAwake: KeepAwake, tag: string): WakeLock {
  let wasHeld = false;
  return {
    setIsHeld(isHeld) {
      if (isHeld === wasHeld) return;
      wasHeld = isHeld;
      const request = isHeld ? keepAwake.activate(tag) : keepAwake.deactivate(tag);
      request.catch(() => undefined);
    },
  };
}
