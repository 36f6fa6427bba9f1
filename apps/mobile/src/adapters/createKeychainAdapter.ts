import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../services/keychain';

/** What Android reports for ciphertext whose Keystore key is gone, as after a device transfer. */
const DECRYPTION_ERROR_CODES: unknown[] = [ERROR_CODE.INTERNAL_ERROR, ERROR_CODE.AUTH_INVALIDATED];
const READ_ATTEMPT_COUNT = 2;

export function createKeychainAdapter(): Keychain {
  return {
    async getItem(name) {
      for (let attemptIndex = 0; attemptIndex < READ_ATTEMPT_COUNT; attemptIndex += 1) {
        try {
          const credentials = await getGenericPassword({ service: name });
          return credentials ? credentials.password : null;
        } catch (error) {
          if (!isDecryptionError(error)) throw error;
        }
      }
      await resetGenericPassword({ service: name });
      return null;
    },
    async setItem(name, value) {
      const result = await setGenericPassword(name, value, {
        service: name,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // The other storage types prompt for biometrics.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`Keychain write failed: name=${name}`);
    },
    async removeItem(name) {
      await resetGenericPassword({ service: name });
    },
  };
}

function isDecryptionError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return Platform.OS === 'android' && DECRYPTION_ERROR_CODES.includes(code);
}
