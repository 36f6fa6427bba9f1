import type { AuthenticationResult } from '../../services/authenticator';

const MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  lockedOut:
    'There were too many tries. Wait a moment, or lock and unlock your device, then try again.',
  noPasscode: 'App lock needs a passcode on this device. Set one in your device’s settings first.',
  failed: 'Your device couldn’t confirm that it’s you. Please try again.',
};

export function describeAuthenticationFailure(result: AuthenticationResult | null): string | null {
  return (result && MESSAGES[result]) ?? null;
}
