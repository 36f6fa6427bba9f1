import {
  addRevokeListener,
  AppleAuthenticationCredentialState,
  AppleAuthenticationScope,
  formatFullName,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { SignInProvider } from '../services/signInProvider';

export function createSignInAdapter(): SignInProvider {
  return {
    name: 'apple',
    async signIn(rawNonce) {
      try {
        const { user, fullName, email, identityToken } = await signInAsync({
          requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        });
        if (identityToken === null) throw new Error('Apple sign-in returned no identityToken');
        // After the first sign-in every part of `fullName` is null, which formats as ''.
        const name = (fullName && formatFullName(fullName)) || null;
        return { identity: { userId: user, name, email }, idToken: identityToken };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
    async isCredentialRevoked(userId) {
      const state = await getCredentialStateAsync(userId);
      return (
        state === AppleAuthenticationCredentialState.REVOKED ||
        state === AppleAuthenticationCredentialState.NOT_FOUND
      );
    },
    subscribeToRevocation(listener) {
      const subscription = addRevokeListener(listener);
      return () => subscription.remove();
    },
  };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}
