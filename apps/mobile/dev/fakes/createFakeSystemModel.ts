import type { DeviceInfo } from '../../src/services/deviceInfo';
import type { SystemModel } from '../../src/services/systemModel';
import { createFakeLanguageModel, type FakeLanguageModel } from './createFakeLanguageModel';

export interface FakeSystemModel extends SystemModel, FakeLanguageModel {
  setAvailable(isAvailable: boolean): void;
}

export function createFakeSystemModel(platform: DeviceInfo['platform']): FakeSystemModel {
  let isAvailable = platform === 'ios';
  return Object.assign(createFakeLanguageModel(), {
    isAvailable: async () => isAvailable,
    setAvailable(value: boolean) {
      isAvailable = value;
    },
  });
}
