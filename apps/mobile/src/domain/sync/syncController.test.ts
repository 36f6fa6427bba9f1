import { createFakeSyncBackend } from '../../../dev/fakes/createFakeSyncBackend';
import {
  launchLinkedDevices,
  launchSyncDevice,
  listServerValues,
  stallRequest,
  waitForUpload,
} from '../../../test/launchSyncDevice';
import { DEFAULT_SETTINGS } from '../settings/settings';

jest.useFakeTimers();

describe('the keychain', () => {
  test('keeps the user signed in across launches', async () => {
    const { phone } = await launchLinkedDevices();

    expect((await phone.relaunch()).getSnapshot().identity).toEqual(phone.signInProvider.identity);
  });

  test('is cleared when the install marker is absent', async () => {
    const { phone } = await launchLinkedDevices();

    const reinstalledPhone = await launchSyncDevice({ keychain: phone.keychain });

    expect([reinstalledPhone.getSnapshot().identity, phone.keychain.items.size]).toEqual([null, 0]);
  });

  test('is read again, not cleared, after a read error', async () => {
    const { phone } = await launchLinkedDevices();
    phone.keychain.isLocked = true;
    const relaunchedPhone = await phone.relaunch();

    phone.keychain.isLocked = false;
    await relaunchedPhone.returnToForeground();

    expect(relaunchedPhone.getSnapshot().identity).toEqual(phone.signInProvider.identity);
  });

  test('with an invalid identity leaves the user signed out', async () => {
    const { phone } = await launchLinkedDevices();
    phone.keychain.items.set('identity', '{');

    expect((await phone.relaunch()).getSnapshot().identity).toBeNull();
  });
});

describe('sign-in', () => {
  test('sends only the provider and the ID token', async () => {
    const device = await launchSyncDevice();

    await device.controller.signIn();

    const { body } = device.syncBackend.requests.find(({ name }) => name === 'linkDevice');
    expect(body).toEqual({ provider: 'apple', idToken: expect.any(String) });
  });

  test.each(['cancellation', 'failure'])(
    '%s changes nothing and does not retry',
    async (outcome) => {
      const device = await launchSyncDevice({ settings: { syncOn: false } });
      device.signInProvider.outcome = outcome;

      await Promise.allSettled([device.controller.signIn()]);
      await device.returnToForeground();

      expect(device.getSnapshot()).toMatchObject({ identity: null, status: 'off' });
      expect([device.keychain.items.size, device.signInProvider.promptCount]).toEqual([0, 1]);
    },
  );

  test('succeeds locally when the server is unreachable', async () => {
    const device = await launchSyncDevice();
    device.syncBackend.failureReason = 'unreachable';

    await device.controller.signIn();

    const { identity } = device.signInProvider;
    expect(device.getSnapshot()).toMatchObject({ identity, status: 'notLinked' });
  });

  test('links later, and keeps the name and e-mail that came only the first time', async () => {
    const device = await launchSyncDevice();
    const { identity } = device.signInProvider;
    device.syncBackend.failureReason = 'unreachable';
    await device.controller.signIn();
    device.syncBackend.failureReason = null;
    device.signInProvider.identity = { ...identity, name: null, email: null };

    await device.controller.signIn();

    expect(device.getSnapshot()).toMatchObject({ identity, status: 'upToDate' });
  });

  test("merges this device's choices with the account's", async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark' });
    const syncBackend = createFakeSyncBackend(phone.syncBackend.tables);
    const newDevice = await launchSyncDevice({ syncBackend });
    await newDevice.changeSettings({ dayStartHour: 2 });

    await newDevice.controller.signIn();

    const expected = { colorScheme: 'dark', dayStartHour: 2 };
    expect(newDevice.settings.getSnapshot()).toMatchObject(expected);
    expect(listServerValues(phone)).toMatchObject([{ prefs: expected }]);
  });

  test('with unsent edits leaves no anonymous account behind', async () => {
    const device = await launchSyncDevice({ settings: { syncOn: false } });
    await device.changeSettings({ colorScheme: 'dark' });

    await device.controller.signIn();

    expect(listServerValues(device)).toMatchObject([{ prefs: { colorScheme: 'dark' } }]);
  });

  test('ends when the platform revokes the credential', async () => {
    const { phone } = await launchLinkedDevices();

    phone.signInProvider.revokeCredential();
    await waitForUpload();

    expect(phone.keychain.items.size).toBe(0);
  });

  test('ends at launch if the credential was revoked meanwhile', async () => {
    const { phone } = await launchLinkedDevices();
    phone.signInProvider.isCredentialRevoked = async () => true;

    expect((await phone.relaunch()).getSnapshot().identity).toBeNull();
  });
});

describe('sign-out', () => {
  test.each([true, false])('removes the identity with syncOn=%s', async (syncOn) => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ syncOn });

    await phone.controller.signOut();

    expect(phone.keychain.items.has('identity')).toBe(false);
  });

  test.each([true, false])('leaves syncOn=%s unchanged', async (syncOn) => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ syncOn });

    await phone.controller.signOut();

    expect(phone.settings.getSnapshot().syncOn).toBe(syncOn);
  });

  test('stops listing values that this device can no longer remove', async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });

    await phone.controller.signOut();

    expect(phone.getSnapshot().sentValues).toEqual({ prefs: null, continue: null });
  });

  test('replaces the token, so later edits do not reach the account', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    phone.syncBackend.failureReason = 'unreachable';
    await phone.controller.signOut();
    await waitForUpload();
    phone.syncBackend.failureReason = null;

    await phone.changeSettings({ colorScheme: 'dark' });
    await tablet.returnToForeground();

    expect(phone.getSnapshot().sentValues.prefs.colorScheme).toBe('dark');
    expect(tablet.settings.getSnapshot().colorScheme).toBe('system');
  });
});

describe('reset for Delete All', () => {
  test('cancels a sign-in that is storing its identity', async () => {
    const { controller, keychain, settings } = await launchSyncDevice({
      settings: { syncOn: false },
    });
    const { setItem } = keychain;
    jest.spyOn(keychain, 'setItem').mockImplementationOnce((name, value) => {
      void controller.reset();
      return setItem(name, value);
    });

    expect(await controller.signIn()).toBe('cancelled');
    expect(settings.getSnapshot().syncOn).toBe(false);
  });

  test('deletes the account, and the return to default settings uploads nothing', async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark', lastTab: 'More' });

    await phone.controller.reset();
    await phone.changeSettings(DEFAULT_SETTINGS);
    await phone.changeSettings({ disclaimerAcceptedAt: '2026-02-02T00:00:00.000Z' });

    expect([listServerValues(phone), phone.keychain.items.size]).toEqual([[], 0]);
  });

  test('clears the values shown as sent', async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ colorScheme: 'dark', lastTab: 'More' });

    await phone.controller.reset();
    await phone.changeSettings(DEFAULT_SETTINGS);
    await phone.changeSettings({ disclaimerAcceptedAt: '2026-02-02T00:00:00.000Z' });

    expect(phone.getSnapshot().sentValues).toEqual({ prefs: null, continue: null });
  });

  test('aborts a pending write first', async () => {
    const { phone } = await launchLinkedDevices();
    stallRequest(phone, 'set prefs');
    await phone.changeSettings({ colorScheme: 'dark', lastTab: 'Do' });
    phone.takeRequestNames();

    await phone.controller.reset();
    await waitForUpload();

    expect(phone.takeRequestNames()).toEqual(['deleteAccount']);
  });

  test('does not wait for the server', async () => {
    const { phone } = await launchLinkedDevices();
    stallRequest(phone, 'deleteAccount');

    await phone.controller.reset();

    expect([phone.getSnapshot().identity, phone.getDeviceToken()]).toEqual([null, null]);
  });

  test('discards a sign-in whose sheet was open in another window', async () => {
    const device = await launchSyncDevice();
    device.signInProvider.createIdToken = () => device.controller.reset().then(() => 'jwt');

    await device.controller.signIn();

    expect(device.keychain.items.size).toBe(0);
  });

  test('leaves the other device not linked', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.controller.reset();
    await waitForUpload();

    await tablet.returnToForeground();

    expect([tablet.getSnapshot().status, listServerValues(tablet)]).toEqual(['notLinked', []]);
  });
});
