import { getCredentialStateAsync, signInAsync } from 'expo-apple-authentication';

import { createSignInAdapter } from './createSignInAdapter';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  getCredentialStateAsync: jest.fn(),
  formatFullName: ({ givenName }) => givenName ?? '',
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const provider = createSignInAdapter(undefined);
const credential = {
  user: 'user-1',
  fullName: { givenName: 'Name' },
  email: 'user@example.com',
  identityToken: 'jwt',
};

test('Apple supplies the identity', async () => {
  signInAsync.mockResolvedValue(credential);

  expect(await provider.signIn('raw')).toEqual({
    identity: { userId: 'user-1', name: 'Name', email: 'user@example.com' },
    idToken: 'jwt',
  });
});

test('Apple receives the hashed nonce', async () => {
  signInAsync.mockResolvedValue(credential);

  await provider.signIn('raw');

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'SHA-256(raw)' }));
});

test('a name without parts is null', async () => {
  signInAsync.mockResolvedValue({ ...credential, fullName: { givenName: null } });

  expect((await provider.signIn('raw')).identity.name).toBeNull();
});

test('cancellation resolves with null', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await provider.signIn('raw')).toBeNull();
});

test('any other error rejects', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));

  await expect(provider.signIn('raw')).rejects.toThrow('Failed');
});

test.each([
  ['REVOKED', 0, true],
  ['AUTHORIZED', 1, false],
  ['NOT_FOUND', 2, true],
  ['TRANSFERRED', 3, false],
])('credential state %s (%i) gives isCredentialRevoked=%s', async (_name, state, expected) => {
  getCredentialStateAsync.mockResolvedValue(state);

  expect(await provider.isCredentialRevoked('user-1')).toBe(expected);
});
