import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '../services/authenticator';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
  passcode_not_set: 'noPasscode',
};

export function createAuthenticatorAdapter(): Authenticator {
  return {
    async authenticate(promptMessage) {
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) return 'success';
      // `not_enrolled` can also mean that only biometrics are missing, which must not unlock.
      if (
        result.error === 'not_enrolled' &&
        (await getEnrolledLevelAsync()) === SecurityLevel.NONE
      ) {
        return 'noPasscode';
      }
      return RESULTS_BY_ERROR[result.error] ?? 'failed';
    },
  };
}
