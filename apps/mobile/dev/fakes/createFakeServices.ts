import type { DeviceInfo } from '../../src/services/deviceInfo';
import type { Services } from '../../src/services/services';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeClock } from './createFakeClock';
import { createFakeDatabaseDriver } from './createFakeDatabaseDriver';
import { createFakeDeviceInfo } from './createFakeDeviceInfo';
import { createFakeDisk, type FakeDisk } from './createFakeDisk';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinkOpener } from './createFakeLinkOpener';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeRandomSource } from './createFakeRandomSource';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSystemAppearance } from './createFakeSystemAppearance';
import { createFakeWindowManager } from './createFakeWindowManager';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

interface FakeServicesOptions {
  platform?: DeviceInfo['platform'];
  disk?: FakeDisk;
}

/** A fresh install. The return type is inferred so that it keeps each fake's own controls. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
export async function createFakeServices({
  platform = 'ios',
  disk = createFakeDisk(),
}: FakeServicesOptions = {}) {
  const appLifecycle = createFakeAppLifecycle();
  const services = {
    appLifecycle,
    cacheFiles: createFakeFileStore(disk, 'cache'),
    clock: createFakeClock(),
    databaseDriver: await createFakeDatabaseDriver(),
    deviceInfo: createFakeDeviceInfo(disk, platform),
    documentFiles: createFakeFileStore(disk, 'documents'),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: createFakeLinkOpener(),
    networkMonitor: createFakeNetworkMonitor(),
    randomSource: createFakeRandomSource(),
    shareSheet: createFakeShareSheet(disk),
    systemAppearance: createFakeSystemAppearance(),
    windowManager: createFakeWindowManager(appLifecycle),
  } satisfies Services;
  return { ...services, disk };
}
