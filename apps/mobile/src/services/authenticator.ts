export type AuthenticationResult = 'success' | 'cancelled' | 'lockedOut' | 'noPasscode' | 'failed';

/** The device's biometrics, with its passcode as the fallback. */
export interface Authenticator {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
