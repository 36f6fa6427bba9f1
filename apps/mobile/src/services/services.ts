import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DatabaseDriver } from './databaseDriver';
import type { DeviceInfo } from './deviceInfo';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { LinkOpener } from './linkOpener';
import type { NetworkMonitor } from './networkMonitor';
import type { RandomSource } from './randomSource';
import type { ShareSheet } from './shareSheet';
import type { SystemAppearance } from './systemAppearance';
import type { WindowManager } from './windowManager';

/** Every device and network capability. The entry point supplies the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  cacheFiles: FileStore;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  deviceInfo: DeviceInfo;
  documentFiles: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  randomSource: RandomSource;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  windowManager: WindowManager;
}
