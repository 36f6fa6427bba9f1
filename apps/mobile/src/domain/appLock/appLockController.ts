import type { LifecycleState } from '../../services/appLifecycle';
import type { AuthenticationResult } from '../../services/authenticator';
import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';

const GRACE_PERIOD_MS = 120_000;

export interface AppLockSnapshot {
  isLocked: boolean;
  /** The outcome of the latest attempt to unlock. `noPasscode` means that the lock was turned off. */
  lastResult: AuthenticationResult | null;
}

export interface AppLockController extends SnapshotSource<AppLockSnapshot> {
  /** Call once at launch. */
  start(): void;
  unlock(): Promise<void>;
  /** Turning the lock on or off takes one successful prompt. */
  setLockOn(isOn: boolean): Promise<AuthenticationResult>;
  /**
   * Leaving the app locks it at once, except during `task`: on Android a picker or share sheet
   * that the app itself opened also sends it to the background.
   */
  runWithGracePeriod<Result>(task: () => Result): Promise<Awaited<Result>>;
  dismissResult(): void;
}

type AppLockContext = Pick<DomainContext, 'appLifecycle' | 'authenticator' | 'clock' | 'settings'>;

export function createAppLockController(context: AppLockContext): AppLockController {
  const { appLifecycle, authenticator, clock, settings } = context;
  const isLockOn = (): boolean => settings.getSnapshot().isAppLockOn;
  const store = createSnapshotStore<AppLockSnapshot>({ isLocked: isLockOn(), lastResult: null });
  let graceTaskCount = 0;
  let graceStart: { timeMs: number; monotonicMs: number } | null = null;
  let isPrompting = false;
  // A prompt makes the app inactive and then active, which must not open another prompt.
  let shouldPromptWhenActive = isLockOn();

  async function runWithGracePeriod<Result>(task: () => Result): Promise<Awaited<Result>> {
    graceTaskCount += 1;
    try {
      return await task();
    } finally {
      graceTaskCount -= 1;
    }
  }

  async function promptUser(message: string): Promise<AuthenticationResult> {
    if (isPrompting) return 'cancelled';
    isPrompting = true;
    try {
      return await runWithGracePeriod(() => authenticator.authenticate(message));
    } catch {
      return 'failed';
    } finally {
      isPrompting = false;
    }
  }

  async function unlock(): Promise<void> {
    if (isPrompting) return;
    const result = await promptUser('Unlock your journal');
    if (result === 'noPasscode') settings.update({ isAppLockOn: false });
    store.setSnapshot({ isLocked: isLockOn() && result !== 'success', lastResult: result });
  }

  function lock(): void {
    shouldPromptWhenActive = true;
    store.setSnapshot({ isLocked: true, lastResult: null });
  }

  // The monotonic clock can stop while the device sleeps, and the wall clock can be set back.
  function hasGracePeriodEnded(): boolean {
    if (!graceStart) return false;
    const wallClockMs = Math.abs(clock.getCurrentTime().getTime() - graceStart.timeMs);
    return Math.max(wallClockMs, clock.getMonotonicMs() - graceStart.monotonicMs) > GRACE_PERIOD_MS;
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (!isLockOn()) return;
    if (state === 'background') {
      if (graceTaskCount === 0) lock();
      else
        graceStart ??= {
          timeMs: clock.getCurrentTime().getTime(),
          monotonicMs: clock.getMonotonicMs(),
        };
      return;
    }
    if (hasGracePeriodEnded()) lock();
    graceStart = null;
    if (state === 'active' && shouldPromptWhenActive) {
      shouldPromptWhenActive = false;
      void unlock();
    }
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    start() {
      appLifecycle.subscribe(handleLifecycleState);
      handleLifecycleState(appLifecycle.getState());
    },
    unlock,
    async setLockOn(isOn) {
      const result = await promptUser(isOn ? 'Turn on app lock' : 'Turn off app lock');
      if (result === 'success' || (result === 'noPasscode' && !isOn)) {
        settings.update({ isAppLockOn: isOn });
      }
      return result;
    },
    runWithGracePeriod,
    dismissResult: () => store.setSnapshot({ ...store.getSnapshot(), lastResult: null }),
  };
}
