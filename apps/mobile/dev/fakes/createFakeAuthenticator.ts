import type { AuthenticationResult, Authenticator } from '../../src/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
  result: AuthenticationResult;
  promptCount: number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    result: 'success',
    promptCount: 0,
    async authenticate() {
      authenticator.promptCount += 1;
      return authenticator.result;
    },
  };
  return authenticator;
}
