import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { createSignInAdapter } from './createSignInAdapter';

const mockDeletePreferences = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({ deleteGoogleSignInPreferences: mockDeletePreferences }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const provider = createSignInAdapter('client-id');

beforeEach(() => {
  jest.clearAllMocks();
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { user: { id: 'user-1', name: 'Name', email: null, photo: 'url' }, idToken: 'jwt' },
  });
});

test('Google supplies the identity and the ID token', async () => {
  expect(await provider.signIn('raw')).toEqual({
    identity: { userId: 'user-1', name: 'Name', email: null },
    idToken: 'jwt',
  });
});

test('every attempt is configured with its own hashed nonce', async () => {
  await provider.signIn('first');
  await provider.signIn('second');

  expect(GoogleOneTapSignIn.configure.mock.calls).toEqual([
    [{ webClientId: 'client-id', nonce: 'SHA-256(first)' }],
    [{ webClientId: 'client-id', nonce: 'SHA-256(second)' }],
  ]);
});

test("the library's own copy of the identity is deleted", async () => {
  await provider.signIn('raw');

  expect(GoogleOneTapSignIn.signOut).toHaveBeenCalled();
  expect(mockDeletePreferences).toHaveBeenCalled();
});

test('cancellation resolves with null', async () => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await provider.signIn('raw')).toBeNull();
});

test('a build without a client id names the variable', async () => {
  await expect(createSignInAdapter(undefined).signIn('raw')).rejects.toThrow(
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  );
});
