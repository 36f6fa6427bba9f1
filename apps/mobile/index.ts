import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { CameraViewAdapter } from './src/adapters/CameraViewAdapter';
import { createAndroidWindowManagerAdapter } from './src/adapters/createAndroidWindowManagerAdapter';
import { createAppLifecycleAdapter } from './src/adapters/createAppLifecycleAdapter';
import { createAppStoreAdapter } from './src/adapters/createAppStoreAdapter';
import { createArchiverAdapter } from './src/adapters/createArchiverAdapter';
import { createAuthenticatorAdapter } from './src/adapters/createAuthenticatorAdapter';
import { createCacheCleanerAdapter } from './src/adapters/createCacheCleanerAdapter';
import { createCameraPermissionAdapter } from './src/adapters/createCameraPermissionAdapter';
import { createClockAdapter } from './src/adapters/createClockAdapter';
import { createCuePlayerAdapter } from './src/adapters/createCuePlayerAdapter';
import { createDatabaseDriverAdapter } from './src/adapters/createDatabaseDriverAdapter';
import { createDeviceInfoAdapter } from './src/adapters/createDeviceInfoAdapter';
import { createDocumentPickerAdapter } from './src/adapters/createDocumentPickerAdapter';
import { createFileStoreAdapter } from './src/adapters/createFileStoreAdapter';
import { createHapticsAdapter } from './src/adapters/createHapticsAdapter';
import { createHealthConnectAdapter } from './src/adapters/createHealthConnectAdapter';
import { createHealthKitAdapter } from './src/adapters/createHealthKitAdapter';
import { createImageProcessorAdapter } from './src/adapters/createImageProcessorAdapter';
import { createIosWindowManagerAdapter } from './src/adapters/createIosWindowManagerAdapter';
import { createKeepAwakeAdapter } from './src/adapters/createKeepAwakeAdapter';
import { createKeychainAdapter } from './src/adapters/createKeychainAdapter';
import { createKeyValueStoreAdapter } from './src/adapters/createKeyValueStoreAdapter';
import { createLinkOpenerAdapter } from './src/adapters/createLinkOpenerAdapter';
import { createLocalNotificationsAdapter } from './src/adapters/createLocalNotificationsAdapter';
import { createModelFileStoreAdapter } from './src/adapters/createModelFileStoreAdapter';
import { createSignInAdapter } from './src/adapters/createSignInAdapter';
import { createSyncBackendAdapter } from './src/adapters/http/createSyncBackendAdapter';
import { createViewCaptureAdapter } from './src/adapters/createViewCaptureAdapter';
import { createModelHubAdapter } from './src/adapters/http/createModelHubAdapter';
import { createModelRuntimeAdapter } from './src/adapters/createModelRuntimeAdapter';
import { createNetworkMonitorAdapter } from './src/adapters/createNetworkMonitorAdapter';
import { createPdfRendererAdapter } from './src/adapters/createPdfRendererAdapter';
import { createPhotoLibraryAdapter } from './src/adapters/createPhotoLibraryAdapter';
import { createPlayStoreAdapter } from './src/adapters/createPlayStoreAdapter';
import { createPrivacyPolicyRequestsAdapter } from './src/adapters/createPrivacyPolicyRequestsAdapter';
import { createRandomSourceAdapter } from './src/adapters/createRandomSourceAdapter';
import { createShareSheetAdapter } from './src/adapters/createShareSheetAdapter';
import { createSystemAppearanceAdapter } from './src/adapters/createSystemAppearanceAdapter';
import { createSystemModelAdapter } from './src/adapters/createSystemModelAdapter';
import { DatePickerAdapter } from './src/adapters/DatePickerAdapter';
import { SignInButtonAdapter } from './src/adapters/SignInButtonAdapter';
import { createApp } from './src/createApp';
import { MODEL_HUB_URL } from './src/domain/modelAssets/modelManifest';

const isIos = Platform.OS === 'ios';
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL;
const appLifecycle = createAppLifecycleAdapter();
const documentFiles = createFileStoreAdapter('document');

const { WindowRoot } = createApp({
  appLifecycle,
  archiver: createArchiverAdapter(),
  authenticator: createAuthenticatorAdapter(),
  cacheCleaner: createCacheCleanerAdapter(),
  cacheFiles: createFileStoreAdapter('cache'),
  cameraPermission: createCameraPermissionAdapter(),
  CameraView: CameraViewAdapter,
  clock: createClockAdapter(),
  cuePlayer: createCuePlayerAdapter(),
  databaseDriver: createDatabaseDriverAdapter(documentFiles),
  DatePicker: DatePickerAdapter,
  deviceInfo: createDeviceInfoAdapter(),
  documentFiles,
  documentPicker: createDocumentPickerAdapter(),
  haptics: createHapticsAdapter(),
  healthStore: isIos ? createHealthKitAdapter() : createHealthConnectAdapter(),
  imageProcessor: createImageProcessorAdapter(),
  keepAwake: createKeepAwakeAdapter(),
  keychain: createKeychainAdapter(),
  keyValueStore: createKeyValueStoreAdapter(),
  linkOpener: createLinkOpenerAdapter(),
  localNotifications: createLocalNotificationsAdapter(),
  modelFiles: createModelFileStoreAdapter(),
  modelHub: createModelHubAdapter(MODEL_HUB_URL),
  modelRuntime: createModelRuntimeAdapter(),
  networkMonitor: createNetworkMonitorAdapter(),
  pdfRenderer: createPdfRendererAdapter(),
  photoLibrary: createPhotoLibraryAdapter(),
  privacyPolicyRequests: createPrivacyPolicyRequestsAdapter(),
  purchaseStore: isIos ? createAppStoreAdapter() : createPlayStoreAdapter(),
  randomSource: createRandomSourceAdapter(),
  shareSheet: createShareSheetAdapter(),
  SignInButton: SignInButtonAdapter,
  signInProvider: createSignInAdapter(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  syncBackend: syncUrl ? createSyncBackendAdapter(syncUrl) : null,
  systemAppearance: createSystemAppearanceAdapter(),
  systemModel: createSystemModelAdapter(),
  viewCapture: createViewCaptureAdapter(),
  windowManager: isIos
    ? createIosWindowManagerAdapter()
    : createAndroidWindowManagerAdapter(appLifecycle),
});

registerRootComponent(WindowRoot);
