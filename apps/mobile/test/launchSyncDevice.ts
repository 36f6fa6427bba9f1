import { createFakeContext } from '../dev/fakes/createFakeContext';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeSyncBackend } from '../dev/fakes/createFakeSyncBackend';
import { createFakeAppLifecycle } from '../dev/fakes/createFakeAppLifecycle';
import { createFakeKeyValueStore } from '../dev/fakes/createFakeKeyValueStore';
import { createFakeNetworkMonitor } from '../dev/fakes/createFakeNetworkMonitor';
import { UPLOAD_DEBOUNCE_MS } from '../src/domain/sync/exchangeRunner';
import { createSyncController } from '../src/domain/sync/syncController';

// These functions need Jest's fake timers.

export const waitForUpload = () => jest.advanceTimersByTimeAsync(UPLOAD_DEBOUNCE_MS);

async function launchWithServices(services, settings) {
  const context = await createFakeContext(services);
  if (settings) context.settings.update(settings);
  const controller = createSyncController(context);
  controller.start();
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...context,
    controller,
    getSnapshot: controller.getSnapshot,
    getDeviceToken: () =>
      JSON.parse(context.keychain.items.get('syncDevice') ?? '{}').token ?? null,
    /** Returns the names of the requests made since the previous call. */
    takeRequestNames: () => context.syncBackend.requests.splice(0).map(({ name }) => name),
    async changeSettings(changes) {
      context.settings.update(changes);
      await waitForUpload();
    },
    async returnToForeground() {
      context.appLifecycle.setState('background');
      context.appLifecycle.setState('active');
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Keeps what is stored, drops the old controller's subscriptions, and restores the network. */
    relaunch() {
      const keyValueStore = createFakeKeyValueStore();
      for (const key of context.keyValueStore.listKeys()) {
        keyValueStore.setString(key, context.keyValueStore.getString(key));
      }
      return launchWithServices({
        ...services,
        keyValueStore,
        appLifecycle: createFakeAppLifecycle(),
        networkMonitor: createFakeNetworkMonitor(),
        syncBackend: createFakeSyncBackend(services.syncBackend.tables),
      });
    },
  };
}

/** A fresh install with its sync controller running and, by default, the disclaimer accepted. */
export async function launchSyncDevice({ settings, ...serviceOverrides } = {}) {
  const services = {
    ...(await createFakeServices()),
    ...serviceOverrides,
  };
  return launchWithServices(services, {
    disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
    ...settings,
  });
}

/** Two devices that are signed in to one account, with no request recorded yet. */
export async function launchLinkedDevices() {
  const phone = await launchSyncDevice();
  const syncBackend = createFakeSyncBackend(phone.syncBackend.tables);
  const tablet = await launchSyncDevice({ syncBackend });
  for (const device of [phone, tablet]) {
    await device.controller.signIn();
    device.takeRequestNames();
  }
  return { phone, tablet };
}

export function listServerValues({ syncBackend }) {
  return [...syncBackend.tables.valuesByAccountId.values()];
}

/** Makes the next request named `requestName` hang until it is aborted. */
export function stallRequest({ syncBackend }, requestName) {
  syncBackend.onRequest = async (name, signal) => {
    if (name !== requestName) return;
    syncBackend.onRequest = null;
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
  };
}
