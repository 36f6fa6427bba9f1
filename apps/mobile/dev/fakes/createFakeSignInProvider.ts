import type { DeviceInfo } from '../../src/services/deviceInfo';
import type { Identity, SignInProvider } from '../../src/services/signInProvider';
import { createEmitter } from '../../src/services/subscription';

export interface FakeSignInProvider extends SignInProvider {
  identity: Identity;
  outcome: 'success' | 'cancellation' | 'failure';
  promptCount: number;
  /** The default suits the fake backend. Replace it to sign in to a real server. */
  createIdToken(userId: string, rawNonce: string): Promise<string>;
  revokeCredential(): void;
}

export function createFakeSignInProvider(platform: DeviceInfo['platform']): FakeSignInProvider {
  const revocations = createEmitter();
  let isRevoked = false;

  const provider: FakeSignInProvider = {
    name: platform === 'ios' ? 'apple' : 'google',
    identity: { userId: 'sample-user-id', name: 'Sample Account', email: 'sample@example.com' },
    outcome: 'success',
    promptCount: 0,
    createIdToken: async (userId, rawNonce) => JSON.stringify({ userId, rawNonce }),
    async signIn(rawNonce) {
      provider.promptCount += 1;
      if (provider.outcome === 'failure') throw new Error('Simulated sign-in failure');
      if (provider.outcome === 'cancellation') return null;
      const { identity } = provider;
      return { identity, idToken: await provider.createIdToken(identity.userId, rawNonce) };
    },
    isCredentialRevoked: async () => isRevoked,
    subscribeToRevocation: revocations.subscribe,
    revokeCredential() {
      isRevoked = true;
      revocations.emit();
    },
  };
  return provider;
}
