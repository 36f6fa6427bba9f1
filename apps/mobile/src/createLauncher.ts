import type { SharedState } from './appWindow/sharedState';
import { createSharedState } from './createSharedState';
import { openDatabase } from './database/openDatabase';
import { confirmDeviceOwner } from './domain/appLock/confirmDeviceOwner';
import { discardUnreadableData } from './domain/dataDeletion/discardUnreadableData';
import { readPendingDeletion } from './domain/dataDeletion/pendingDeletion';
import { createDomainContext } from './domain/domainContext';
import { createSnapshotStore, type SnapshotSource } from './domain/operations/snapshotStore';
import { exportRawFiles } from './domain/recovery/exportRawFiles';
import { runLaunchTasks } from './runLaunchTasks';
import type { Services } from './services/services';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; sharedState: SharedState };

export interface Launcher extends SnapshotSource<LaunchState> {
  /** Opens the stored data. After a failure it can be called again. */
  launch(): Promise<void>;
  exportRawFiles(): Promise<void>;
  /** Delete All for stored data that does not open. */
  discardStoredData(): Promise<void>;
}

export function createLauncher(services: Services): Launcher {
  const store = createSnapshotStore<LaunchState>({ status: 'loading' });

  async function launch(): Promise<void> {
    try {
      store.setSnapshot({ status: 'ready', sharedState: await openSharedState(services) });
    } catch (error) {
      store.setSnapshot({ status: 'failed', error });
    }
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    launch,
    async exportRawFiles() {
      if (await confirmDeviceOwner(services)) await exportRawFiles(services);
    },
    async discardStoredData() {
      if (!(await confirmDeviceOwner(services))) return;
      discardUnreadableData(services.keyValueStore);
      await launch();
    },
  };
}

async function openSharedState(services: Services): Promise<SharedState> {
  // A damaged database cannot be emptied, and would keep Delete All from ever finishing.
  if (readPendingDeletion(services.keyValueStore)) services.databaseDriver.deleteFiles();
  const { database, close } = await openDatabase(services.databaseDriver);
  try {
    const sharedState = createSharedState(createDomainContext(services, database));
    await runLaunchTasks(sharedState);
    return sharedState;
  } catch (error) {
    close();
    throw error;
  }
}
