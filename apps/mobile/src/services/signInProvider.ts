import type { IdentityProviderName } from '@dental-photo-journal/sync-protocol';

import type { Unsubscribe } from './subscription';

export interface Identity {
  userId: string;
  name: string | null;
  email: string | null;
}

export interface SignInCredential {
  identity: Identity;
  idToken: string;
}

export interface SignInProvider {
  name: IdentityProviderName;
  /**
   * Shows the platform's sign-in sheet. The ID token's nonce is the SHA-256 of `rawNonce`.
   * Resolves with null when the user cancels.
   */
  signIn(rawNonce: string): Promise<SignInCredential | null>;
  /** Whether the user has withdrawn the app's access in the platform's own settings. */
  isCredentialRevoked(userId: string): Promise<boolean>;
  subscribeToRevocation(listener: () => void): Unsubscribe;
}

/** Apple and Google each require their own button. */
export interface SignInButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}
