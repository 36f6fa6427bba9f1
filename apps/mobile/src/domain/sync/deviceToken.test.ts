import {
  launchLinkedDevices,
  launchSyncDevice,
  waitForUpload,
} from '../../../test/launchSyncDevice';
import { DEFAULT_SETTINGS } from '../settings/settings';

jest.useFakeTimers();

describe('the device token', () => {
  test('is 32 random bytes in the keychain', async () => {
    const { phone, tablet } = await launchLinkedDevices();

    expect(phone.getDeviceToken()).toMatch(/^[0-9a-f]{64}$/);
    expect(phone.getDeviceToken()).not.toBe(tablet.getDeviceToken());
  });

  describe('after a 401', () => {
    let device;
    beforeEach(async () => {
      device = await launchSyncDevice();
      await device.changeSettings({ colorScheme: 'dark' });
      device.syncBackend.tables.accountIdsByToken.clear();
      await device.returnToForeground();
      device.takeRequestNames();
    });

    test('is dropped, and the device is not linked', () => {
      expect([device.getDeviceToken(), device.getSnapshot().status]).toEqual([null, 'notLinked']);
    });

    test('takes the list of sent values with it', () => {
      expect(device.getSnapshot().sentValues).toEqual({ prefs: null, continue: null });
    });

    test('is not replaced by navigating or launching', async () => {
      await device.changeSettings({ lastTab: 'More' });
      const relaunchedDevice = await device.relaunch();

      expect([...device.takeRequestNames(), ...relaunchedDevice.takeRequestNames()]).toEqual([]);
    });

    test('is replaced at the next edit', async () => {
      await device.changeSettings({ dayStartHour: 1 });

      expect(device.takeRequestNames()).toEqual(['registerDevice', 'get prefs', 'set prefs']);
      expect(device.getSnapshot().status).toBe('upToDate');
    });
  });
});

describe.each([
  ['signOut', 'unlinkDevice'],
  ['reset', 'deleteAccount'],
])('the request that %s queues', (methodName, requestName) => {
  let phone;
  let oldToken;

  beforeEach(async () => {
    ({ phone } = await launchLinkedDevices());
    oldToken = phone.getDeviceToken();
    phone.syncBackend.failureReason = 'unreachable';
    await phone.controller[methodName]();
    await waitForUpload();
    phone.takeRequestNames();
  });

  test('is retried at launch with only the old token, with sync off and no disclaimer', async () => {
    await phone.changeSettings({ ...DEFAULT_SETTINGS, syncOn: false });

    const { syncBackend, keychain } = await phone.relaunch();

    expect(syncBackend.requests).toEqual([{ name: requestName, deviceToken: oldToken }]);
    expect(keychain.items.size).toBe(0);
  });

  test.each(['unauthorized', 'notFound'])('counts "%s" as done', async (failureReason) => {
    phone.syncBackend.failureReason = failureReason;
    await phone.returnToForeground();

    expect((await phone.relaunch()).takeRequestNames()).toEqual([]);
  });

  test('is sent before a new link', async () => {
    phone.syncBackend.failureReason = null;

    await phone.controller.signIn();

    expect(phone.takeRequestNames().slice(0, 3)).toEqual([
      requestName,
      'registerDevice',
      'linkDevice',
    ]);
  });

  test('prevents a new link while it fails', async () => {
    phone.syncBackend.onRequest = (name) => {
      phone.syncBackend.failureReason = name === requestName ? 'unreachable' : null;
    };

    await phone.controller.signIn();

    expect(phone.takeRequestNames()).toEqual([requestName]);
  });
});
