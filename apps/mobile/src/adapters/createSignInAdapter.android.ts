import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { getAndroidModule } from '../../modules/journal-platform';
import type { SignInProvider } from '../services/signInProvider';

export function createSignInAdapter(googleWebClientId: string | undefined): SignInProvider {
  return {
    name: 'google',
    async signIn(rawNonce) {
      if (!googleWebClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set');
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      GoogleOneTapSignIn.configure({ webClientId: googleWebClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();

      const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error(`Google sign-in returned no credential: type=${type}`);

      // The library saves the e-mail and the ID token in SharedPreferences, and `signOut` leaves
      // the e-mail there. Identity belongs in the keychain only.
      try {
        await GoogleOneTapSignIn.signOut();
      } finally {
        await getAndroidModule().deleteGoogleSignInPreferences();
      }
      const { id, name, email } = data.user;
      return { identity: { userId: id, name, email }, idToken: data.idToken };
    },
    // Credential Manager does not report revocation.
    isCredentialRevoked: () => Promise.resolve(false),
    subscribeToRevocation: () => () => undefined,
  };
}
