import type { CameraPermission, CameraPermissionStatus } from '../../src/services/camera';

export interface FakeCameraPermission extends CameraPermission {
  status: CameraPermissionStatus;
  /** What the user answers to the system prompt. */
  promptResult: 'granted' | 'denied';
  settingsOpenCount: number;
}

export function createFakeCameraPermission(): FakeCameraPermission {
  const fake: FakeCameraPermission = {
    status: 'undetermined',
    promptResult: 'granted',
    settingsOpenCount: 0,
    getStatus: async () => fake.status,
    async requestAccess() {
      if (fake.status === 'undetermined') fake.status = fake.promptResult;
      return fake.status;
    },
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
