import { getRawNonce } from '@dental-photo-journal/sync-protocol';

import type { DomainContext } from '../domainContext';
import type { SerialQueue } from '../operations/serialQueue';
import { mergeIdentity, type CredentialStore } from './credentials';
import { generateDeviceToken, linkDevice, retireDeviceToken } from './deviceToken';
import type { Exchange, ExchangeRunner } from './exchangeRunner';
import type { SyncStateStore } from './syncState';

export type SignInResult = 'linked' | 'notLinked' | 'cancelled';

/** Changes the account that this device syncs with. */
interface AccountManager {
  signIn(): Promise<SignInResult>;
  signOut(): Promise<void>;
  signOutIfRevoked(): Promise<void>;
  /** Also cancels a sign-in whose prompt is still open. */
  deleteAccount(): Promise<void>;
}

interface AccountManagerOptions {
  credentials: CredentialStore;
  queue: SerialQueue;
  runner: ExchangeRunner;
  state: SyncStateStore;
  /** Runs in the same exchange as the link, once the device belongs to the account. */
  exchangeAllValues: Exchange;
  onLeaveAccount: () => void;
}

export function createAccountManager(
  {
    randomSource,
    settings,
    signInProvider,
  }: Pick<DomainContext, 'randomSource' | 'settings' | 'signInProvider'>,
  { credentials, queue, runner, state, exchangeAllValues, onLeaveAccount }: AccountManagerOptions,
): AccountManager {
  let deletionCount = 0;

  async function signIn(): Promise<SignInResult> {
    const initialDeletionCount = deletionCount;
    const { device } = credentials.getSnapshot() ?? (await queue.run(credentials.load));
    const deviceToken = device.token ?? generateDeviceToken(randomSource);
    const credential = await signInProvider.signIn(getRawNonce(deviceToken));
    if (credential === null || deletionCount !== initialDeletionCount) return 'cancelled';

    runner.abortExchanges();
    await queue.run(async () => {
      const { identity } = await credentials.load();
      await credentials.setIdentity(mergeIdentity(identity, credential.identity));
    });
    if (deletionCount !== initialDeletionCount) return 'cancelled';

    settings.update({ syncOn: true });
    const link = { provider: signInProvider.name, idToken: credential.idToken };
    await runner.runExchange(async (taskContext, signal) => {
      await linkDevice(taskContext, link, { deviceToken, signal });
      await exchangeAllValues(taskContext, signal);
    });
    return credentials.getSnapshot()?.device.isLinked ? 'linked' : 'notLinked';
  }

  async function leaveAccount(method: 'unlinkDevice' | 'deleteAccount'): Promise<void> {
    runner.abortExchanges();
    await queue.run(async () => {
      await retireDeviceToken(credentials, method);
      await credentials.setIdentity(null);
      onLeaveAccount();
      runner.resetStatus();
      if (method === 'deleteAccount') state.reset();
      else state.clearAccount();
    });
    runner.retryQueuedRequests();
  }

  async function signOutIfRevoked(): Promise<void> {
    const { identity } = await queue.run(credentials.load);
    if (identity && (await signInProvider.isCredentialRevoked(identity.userId))) {
      await leaveAccount('unlinkDevice');
    }
  }

  return {
    signIn,
    signOut: () => leaveAccount('unlinkDevice'),
    signOutIfRevoked,
    deleteAccount() {
      deletionCount += 1;
      return leaveAccount('deleteAccount');
    },
  };
}
