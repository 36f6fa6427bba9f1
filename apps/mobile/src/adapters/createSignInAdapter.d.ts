import type { SignInProvider } from '../services/signInProvider';

/** Sign in with Apple on iOS; Sign in with Google, which needs `googleWebClientId`, on Android. */
export function createSignInAdapter(googleWebClientId: string | undefined): SignInProvider;
