import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermission } from '../services/camera';

export function createCameraPermissionAdapter(): CameraPermission {
  return {
    getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
    openSystemSettings: () => Linking.openSettings(),
  };
}
