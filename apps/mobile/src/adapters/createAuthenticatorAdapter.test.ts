import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { createAuthenticatorAdapter } from './createAuthenticatorAdapter';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));

test.each([
  ['user_cancel', 1, 'cancelled'],
  ['lockout', 1, 'lockedOut'],
  ['passcode_not_set', 0, 'noPasscode'],
  ['not_enrolled', 0, 'noPasscode'],
  ['not_enrolled', 1, 'failed'],
  ['unknown: -1004', 1, 'failed'],
])('the error %s at security level %i gives %s', async (error, securityLevel, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await createAuthenticatorAdapter().authenticate('Unlock')).toBe(expectedResult);
});
