import { Platform } from 'react-native';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychainAdapter } from './createKeychainAdapter';

jest.mock('react-native-keychain', () => ({
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR', AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const internalError = Object.assign(new Error('Decryption failed'), { code: 'E_INTERNAL_ERROR' });
const keychain = createKeychainAdapter();

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test('an item is stored for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service: 'identity' });

  await keychain.setItem('identity', 'json');

  expect(setGenericPassword).toHaveBeenCalledWith('identity', 'json', {
    service: 'identity',
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('a write that resolves with false rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('identity', 'json')).rejects.toThrow('name=identity');
});

test('an absent item is null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getItem('identity')).toBeNull();
});

test('on iOS a read error keeps the item', async () => {
  getGenericPassword.mockRejectedValue(internalError);

  await expect(keychain.getItem('identity')).rejects.toBe(internalError);
  expect(resetGenericPassword).not.toHaveBeenCalled();
});

test('on Android a single decryption failure is retried', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getGenericPassword.mockRejectedValueOnce(internalError).mockResolvedValue({ password: 'json' });

  expect(await keychain.getItem('identity')).toBe('json');
});

test('on Android a persistent decryption failure resets the item', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getGenericPassword.mockRejectedValue(internalError);

  expect(await keychain.getItem('identity')).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'identity' });
});
