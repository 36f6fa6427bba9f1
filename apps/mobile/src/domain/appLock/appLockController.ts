import type { LifecycleState } from '../../services/appLifecycle';
import type { AuthenticationResult } from '../../services/authenticator';
import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createGracePeriod, type GracePeriod } from './gracePeriod';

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
  /** Leaving the app locks it at once, unless `task` has just opened a system screen. */
  runWithGracePeriod: GracePeriod['runTask'];
  dismissResult(): void;
}

type AppLockContext = Pick<DomainContext, 'appLifecycle' | 'authenticator' | 'clock' | 'settings'>;

export function createAppLockController(context: AppLockContext): AppLockController {
  const { appLifecycle, authenticator, clock, settings } = context;
  const isLockOn = (): boolean => settings.getSnapshot().isAppLockOn;
  const store = createSnapshotStore<AppLockSnapshot>({ isLocked: isLockOn(), lastResult: null });
  const gracePeriod = createGracePeriod(clock);
  let isPrompting = false;
  // A prompt makes the app inactive and then active, which must not open another prompt.
  let shouldPromptWhenActive = isLockOn();

  async function promptUser(message: string): Promise<AuthenticationResult> {
    if (isPrompting) return 'cancelled';
    isPrompting = true;
    try {
      return await authenticator.authenticate(message);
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

  /** Delete All turns the lock off without a prompt. */
  function unlockIfLockIsOff(): void {
    if (isLockOn()) return;
    gracePeriod.stop();
    shouldPromptWhenActive = false;
    if (store.getSnapshot().isLocked) store.setSnapshot({ isLocked: false, lastResult: null });
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (!isLockOn()) return;
    if (state === 'background') {
      // On Android the prompt's passcode screen is another activity too.
      if (isPrompting || gracePeriod.isOpeningSystemScreen()) gracePeriod.start();
      else lock();
      return;
    }
    const hasGracePeriodExpired = gracePeriod.stop();
    if (hasGracePeriodExpired) lock();
    if (state === 'active' && shouldPromptWhenActive) {
      shouldPromptWhenActive = false;
      void unlock();
    }
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    start() {
      settings.subscribe(unlockIfLockIsOff);
      unlockIfLockIsOff();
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
    runWithGracePeriod: gracePeriod.runTask,
    dismissResult: () => store.setSnapshot({ ...store.getSnapshot(), lastResult: null }),
  };
}
