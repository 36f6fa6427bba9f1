import { createMMKV } from 'react-native-mmkv';

import { createKeyValueStoreAdapter } from './createKeyValueStoreAdapter';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(() => ({ getString: jest.fn() })) }));

test('a damaged file is recovered, not discarded', () => {
  createKeyValueStoreAdapter();

  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe('recover-on-error');
});

test('an absent key reads as null', () => {
  expect(createKeyValueStoreAdapter().getString('settings')).toBeNull();
});
