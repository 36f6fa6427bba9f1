import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'com.example.dentalphotojournal';

const LIGHT_BACKGROUND = '#F4F6F4';
const DARK_BACKGROUND = '#0D1413';
const ACCENT = '#0B6660';
const THEMED_ACCENT = { light: ACCENT, dark: '#6FD3C4' };

const CAMERA_USAGE = 'Take photos of your mouth for your journal. The app never uploads them.';

const config: ExpoConfig = {
  name: 'Dental Photo Journal',
  slug: 'dental-photo-journal',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      // llama.rn's plugin adds these to production builds only; the vision model needs them in all.
      'com.apple.developer.kernel.extended-virtual-addressing': true,
      'com.apple.developer.kernel.increased-memory-limit': true,
    },
    infoPlist: {
      CFBundleDisplayName: 'Dental Journal',
      NSPhotoLibraryAddUsageDescription: 'Save a journal photo to your library when you ask to.',
    },
  },
  android: {
    package: applicationId,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.health.READ_NUTRITION'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Plugins modify the project in reverse order. Ours are first so that they have the last word.
    './plugins/withMultipleWindows.ts',
    './plugins/withBackupRules.ts',
    './plugins/withoutRemoteServices.ts',
    './plugins/withoutRightToLeftLayout.ts',
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { minSdkVersion: 26, extraProguardRules: '-keep class com.rnllama.** { *; }' },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: 'Add photos that you choose to your journal. The app never uploads them.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-local-authentication', { faceIDPermission: 'Unlock your journal with Face ID.' }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Show your daily sugar total beside your care log. The app does not store or upload it.',
        NSHealthUpdateUsageDescription: 'Save your brushing sessions to Health as toothbrushing.',
        background: false,
      },
    ],
    'react-native-health-connect',
    'expo-apple-authentication',
    'expo-iap',
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: THEMED_ACCENT },
          timePicker: { numbersSelectorColor: THEMED_ACCENT },
        },
      },
    ],
    ['llama.rn', { enableEntitlements: false, enableOpenCLAndHexagon: false }],
  ],
};

export default config;
