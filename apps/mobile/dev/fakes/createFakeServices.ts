import type { DeviceInfo } from '../../src/services/deviceInfo';
import type { Services } from '../../src/services/services';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeArchiver } from './createFakeArchiver';
import { createFakeAuthenticator } from './createFakeAuthenticator';
import { createFakeCacheCleaner } from './createFakeCacheCleaner';
import { createFakeCamera } from './createFakeCamera';
import { createFakeCameraPermission } from './createFakeCameraPermission';
import { createFakeClock } from './createFakeClock';
import { createFakeCuePlayer } from './createFakeCuePlayer';
import { createFakeDatabaseDriver } from './createFakeDatabaseDriver';
import { createFakeDeviceInfo } from './createFakeDeviceInfo';
import { createFakeDisk, type FakeDisk } from './createFakeDisk';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeHealthStore } from './createFakeHealthStore';
import { createFakeImageProcessor } from './createFakeImageProcessor';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinkOpener } from './createFakeLinkOpener';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakeModelFileStore } from './createFakeModelFileStore';
import { createFakeModelHub } from './createFakeModelHub';
import { createFakeModelRuntime } from './createFakeModelRuntime';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakePdfRenderer } from './createFakePdfRenderer';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakePrivacyPolicyRequests } from './createFakePrivacyPolicyRequests';
import { createFakePurchaseStore } from './createFakePurchaseStore';
import { createFakeRandomSource } from './createFakeRandomSource';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSignInProvider } from './createFakeSignInProvider';
import { createFakeSyncBackend } from './createFakeSyncBackend';
import { createFakeSystemAppearance } from './createFakeSystemAppearance';
import { createFakeSystemModel } from './createFakeSystemModel';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeWindowManager } from './createFakeWindowManager';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

interface FakeServicesOptions {
  platform?: DeviceInfo['platform'];
  disk?: FakeDisk;
  /** Handed in because its fake imports React Native, which tests on Node cannot load. */
  SignInButton?: Services['SignInButton'];
}

/** A fresh install. The return type is inferred so that it keeps each fake's own controls. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
export async function createFakeServices({
  platform = 'ios',
  disk = createFakeDisk(),
  SignInButton = () => null,
}: FakeServicesOptions = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const camera = createFakeCamera(disk);
  const services = {
    appLifecycle,
    archiver: createFakeArchiver(disk),
    authenticator: createFakeAuthenticator(),
    cacheCleaner: createFakeCacheCleaner(disk),
    cacheFiles: createFakeFileStore(disk, 'cache'),
    cameraPermission: createFakeCameraPermission(),
    CameraView: camera.CameraView,
    clock: createFakeClock(),
    cuePlayer: createFakeCuePlayer(),
    databaseDriver: await createFakeDatabaseDriver(),
    DatePicker: FakeDatePicker,
    deviceInfo: createFakeDeviceInfo(disk, platform),
    documentFiles: createFakeFileStore(disk, 'documents'),
    documentPicker: createFakeDocumentPicker(disk),
    haptics: createFakeHaptics(),
    healthStore: createFakeHealthStore(platform),
    imageProcessor: createFakeImageProcessor(disk),
    keepAwake: createFakeKeepAwake(),
    keychain: createFakeKeychain(),
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: createFakeLinkOpener(),
    localNotifications: createFakeLocalNotifications(),
    modelFiles: createFakeModelFileStore(disk),
    modelHub: createFakeModelHub(),
    modelRuntime: createFakeModelRuntime(),
    networkMonitor: createFakeNetworkMonitor(),
    pdfRenderer: createFakePdfRenderer(disk),
    photoLibrary: createFakePhotoLibrary(disk),
    privacyPolicyRequests: createFakePrivacyPolicyRequests(),
    purchaseStore: createFakePurchaseStore(),
    randomSource: createFakeRandomSource(),
    shareSheet: createFakeShareSheet(disk),
    SignInButton,
    signInProvider: createFakeSignInProvider(platform),
    syncBackend: createFakeSyncBackend(),
    systemAppearance: createFakeSystemAppearance(),
    systemModel: createFakeSystemModel(platform),
    viewCapture: createFakeViewCapture(disk),
    windowManager: createFakeWindowManager(appLifecycle),
  } satisfies Services;
  return { ...services, disk, camera };
}
