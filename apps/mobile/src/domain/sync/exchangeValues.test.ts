import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import {
  launchLinkedDevices,
  launchSyncDevice,
  listServerValues,
  stallRequest,
  waitForUpload,
} from '../../../test/launchSyncDevice';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getPreferences } from './preferences';

const defaultPreferences = getPreferences(DEFAULT_SETTINGS);

jest.useFakeTimers();

describe('consent', () => {
  test.each([
    ['before the disclaimer', { disclaimerAcceptedAt: null }],
    ['with sync off', { syncOn: false }],
  ])('no request is made %s', async (_name, settings) => {
    const device = await launchSyncDevice({ settings });

    await device.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });
    await device.returnToForeground();

    expect(device.takeRequestNames()).toEqual([]);
  });

  test('a linked device reads nothing once sync is off', async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ syncOn: false });

    const relaunchedPhone = await phone.relaunch();

    expect(relaunchedPhone.takeRequestNames()).toEqual([]);
  });

  test('turning sync off aborts the exchange in progress', async () => {
    const { phone } = await launchLinkedDevices();
    stallRequest(phone, 'get prefs');
    await phone.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });

    await phone.changeSettings({ syncOn: false });

    expect(phone.takeRequestNames()).toEqual(['get prefs']);
  });

  test('a preference changed with sync off is sent when sync is turned on', async () => {
    const device = await launchSyncDevice({ settings: { syncOn: false } });
    await device.changeSettings({ dayStartHour: 2 });

    await device.changeSettings({ syncOn: true });

    expect(listServerValues(device)).toEqual([
      { prefs: { ...defaultPreferences, dayStartHour: 2 } },
    ]);
  });

  test('consent and entitlements never sync', async () => {
    const { phone } = await launchLinkedDevices();

    await phone.changeSettings({
      healthBrushing: true,
      healthSugar: true,
      isAppLockOn: true,
      proActive: true,
      disclaimerAcceptedAt: '2026-02-02T00:00:00.000Z',
    });

    expect(phone.takeRequestNames()).toEqual([]);
  });

  test('a build without a server reports that sync is unavailable', async () => {
    const device = await launchSyncDevice({ syncBackend: null });

    await device.changeSettings({ colorScheme: 'dark' });

    expect(device.getSnapshot().status).toBe('unavailable');
  });
});

describe('preferences', () => {
  test('a fresh install makes no request until something changes', async () => {
    expect((await launchSyncDevice()).takeRequestNames()).toEqual([]);
  });

  test('quick edits are sent as one write', async () => {
    const { phone } = await launchLinkedDevices();

    for (const dayStartHour of [1, 2, 3]) {
      phone.settings.update({ dayStartHour });
      await jest.advanceTimersByTimeAsync(1000);
    }
    await waitForUpload();

    expect(phone.takeRequestNames()).toEqual(['get prefs', 'set prefs']);
  });

  test('an edit is sent at once when the app goes to the background', async () => {
    const { phone } = await launchLinkedDevices();
    phone.settings.update({ lastTab: 'Do' });

    phone.appLifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.takeRequestNames()).toEqual(['set continue']);
  });

  test('the other device applies them without writing them back', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark' });

    await tablet.returnToForeground();
    await waitForUpload();

    expect(tablet.settings.getSnapshot().colorScheme).toBe('dark');
    expect(tablet.takeRequestNames()).toEqual(['get prefs', 'get continue']);
  });

  test('untouched defaults never overwrite', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark' });

    await tablet.changeSettings({ dayStartHour: 3 });

    expect(listServerValues(phone)).toEqual([
      { prefs: { ...defaultPreferences, colorScheme: 'dark', dayStartHour: 3 } },
    ]);
  });

  test('the later write wins, even over a device whose clock is a day fast', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    phone.clock.setCurrentTime(new Date(Date.now() + millisecondsInDay));
    await phone.changeSettings({ colorScheme: 'dark' });

    await tablet.changeSettings({ colorScheme: 'light' });
    await phone.returnToForeground();

    expect(phone.settings.getSnapshot().colorScheme).toBe('light');
  });

  test.each(['get prefs', 'set prefs'])('an edit made during "%s" is kept', async (requestName) => {
    const { phone } = await launchLinkedDevices();
    phone.syncBackend.onRequest = (name) => {
      if (name === requestName) phone.settings.update({ dayStartHour: 4 });
    };

    await phone.changeSettings({ dayStartHour: 1 });
    await waitForUpload();

    expect(listServerValues(phone)[0].prefs.dayStartHour).toBe(4);
  });

  test('two devices converge after any sequence of edits and outages', async () => {
    const step = fc.record({
      deviceName: fc.constantFrom('phone', 'tablet'),
      failureReason: fc.constantFrom(null, 'unreachable'),
      changes: fc.oneof(
        fc.record({ colorScheme: fc.constantFrom('system', 'light', 'dark') }),
        fc.record({ dayStartHour: fc.integer({ min: 0, max: 4 }) }),
        fc.record({ isCueSoundOn: fc.boolean() }),
      ),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      const devices = await launchLinkedDevices();
      for (const { deviceName, failureReason, changes } of steps) {
        devices[deviceName].syncBackend.failureReason = failureReason;
        await devices[deviceName].changeSettings(changes);
      }
      const { phone, tablet } = devices;
      for (const device of [phone, tablet, phone]) {
        device.syncBackend.failureReason = null;
        await device.controller.syncNow();
      }
      expect(getPreferences(phone.settings.getSnapshot())).toEqual(
        getPreferences(tablet.settings.getSnapshot()),
      );
    });
    await fc.assert(property, { numRuns: 20 });
  });

  test('the values last sent are kept across launches', async () => {
    const device = await launchSyncDevice();
    await device.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });

    const { sentValues } = (await device.relaunch()).getSnapshot();

    expect([sentValues]).toEqual(listServerValues(device));
  });

  test('a phone restored from a device backup lists no values as sent', async () => {
    const device = await launchSyncDevice();
    await device.changeSettings({ colorScheme: 'dark' });
    device.keychain.items.clear();

    const { sentValues } = (await device.relaunch()).getSnapshot();

    expect(sentValues).toEqual({ prefs: null, continue: null });
  });

  test('removing the synced values keeps the local ones', async () => {
    const device = await launchSyncDevice();
    await device.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });

    await device.controller.removeSyncedValues();
    await device.returnToForeground();

    expect(listServerValues(device)).toEqual([{}]);
    expect(device.settings.getSnapshot().colorScheme).toBe('dark');
  });
});

describe('failures', () => {
  test.each(['unreachable', 'quotaExceeded'])(
    '"%s" is reported as a failure',
    async (failureReason) => {
      const { phone } = await launchLinkedDevices();
      phone.syncBackend.failureReason = failureReason;
      await phone.changeSettings({ colorScheme: 'dark' });
      expect(phone.getSnapshot().status).toBe('failed');
    },
  );

  test.each(['unreachable', 'quotaExceeded'])(
    'after "%s" the local value is sent at the next launch',
    async (failureReason) => {
      const { phone, tablet } = await launchLinkedDevices();
      await tablet.changeSettings({ colorScheme: 'light' });
      phone.syncBackend.failureReason = failureReason;
      await phone.changeSettings({ colorScheme: 'dark' });
      expect(phone.getSnapshot().status).toBe('failed');

      const relaunchedPhone = await phone.relaunch();

      expect(listServerValues(relaunchedPhone)[0].prefs.colorScheme).toBe('dark');
      expect(relaunchedPhone.getSnapshot().status).toBe('upToDate');
    },
  );

  test('a failure starts no retry loop', async () => {
    const { phone } = await launchLinkedDevices();
    phone.syncBackend.failureReason = 'unreachable';
    await phone.changeSettings({ colorScheme: 'dark' });

    await jest.advanceTimersByTimeAsync(millisecondsInDay);

    expect(phone.takeRequestNames()).toEqual(['get prefs']);
  });

  test('an edit made offline sends no request', async () => {
    const { phone } = await launchLinkedDevices();
    phone.networkMonitor.setConnectionType('offline');
    await phone.changeSettings({ colorScheme: 'dark' });
    expect([phone.getSnapshot().status, phone.takeRequestNames()]).toEqual(['offline', []]);
  });

  test('an edit made offline is sent when the connection returns', async () => {
    const { phone } = await launchLinkedDevices();
    phone.networkMonitor.setConnectionType('offline');
    await phone.changeSettings({ colorScheme: 'dark' });

    phone.networkMonitor.setConnectionType('cellular');
    await waitForUpload();

    expect(listServerValues(phone)[0].prefs.colorScheme).toBe('dark');
  });
});
