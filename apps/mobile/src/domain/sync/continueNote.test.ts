import { millisecondsInDay } from 'date-fns/constants';

import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import {
  launchLinkedDevices,
  launchSyncDevice,
  listServerValues,
  waitForUpload,
} from '../../../test/launchSyncDevice';
import { photoEntries } from '../../database/schema/photos';
import { getContinueTarget } from './continueNote';

jest.useFakeTimers();

describe('the Continue note', () => {
  test('holds exactly the tab, the latest photo id and the time', async () => {
    const device = await launchSyncDevice();
    seedPhoto(device, { daysAgo: 9 });
    const photo = seedPhoto(device, { daysAgo: 1 });
    const updatedAt = device.clock.getCurrentTime().toISOString();

    await device.changeSettings({ lastTab: 'Record' });

    expect(listServerValues(device)).toEqual([
      { continue: { tab: 'Record', lastPhotoId: photo.id, updatedAt } },
    ]);
  });

  test('is no longer offered after signing out', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.changeSettings({ lastTab: 'Record' });
    await tablet.returnToForeground();
    expect(tablet.getSnapshot().continueOffer).not.toBeNull();

    await tablet.controller.signOut();

    expect(tablet.getSnapshot().continueOffer).toBeNull();
  });

  test('omits a photo id that is not a UUID', async () => {
    const device = await launchSyncDevice();
    seedPhoto(device, {});
    device.database.write((transaction) =>
      transaction.update(photoEntries).set({ id: 'gum-1' }).run(),
    );

    await device.changeSettings({ lastTab: 'Record' });

    expect(listServerValues(device)).toMatchObject([{ continue: { lastPhotoId: null } }]);
  });

  test.each(['relaunch', 'returnToForeground'])(
    'is offered on %s, without navigating or writing',
    async (eventName) => {
      const { phone, tablet } = await launchLinkedDevices();
      await phone.changeSettings({ lastTab: 'Record' });

      const device = (await tablet[eventName]()) ?? tablet;
      await waitForUpload();

      expect(device.getSnapshot().continueOffer).toMatchObject({ tab: 'Record' });
      expect(device.settings.getSnapshot().lastTab).toBe('You');
      expect(device.takeRequestNames()).toEqual(['get prefs', 'get continue']);
    },
  );

  test('is not offered to the device that wrote it', async () => {
    const { phone } = await launchLinkedDevices();
    await phone.changeSettings({ lastTab: 'Record' });

    expect((await phone.relaunch()).getSnapshot().continueOffer).toBeNull();
  });

  test('is not offered to its writer when the response to the write was lost', async () => {
    const { phone } = await launchLinkedDevices();
    phone.syncBackend.failureReason = 'unreachable';
    await phone.changeSettings({ lastTab: 'Record' });
    listServerValues(phone)[0].continue = phone.syncBackend.requests[0].body;

    expect((await phone.relaunch()).getSnapshot().continueOffer).toBeNull();
  });

  test('is not offered again after it was dismissed', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.changeSettings({ lastTab: 'Record' });
    await tablet.returnToForeground();

    tablet.controller.dismissContinueOffer();

    expect((await tablet.relaunch()).getSnapshot().continueOffer).toBeNull();
  });

  test('is no longer offered once the user navigates', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    await phone.changeSettings({ lastTab: 'Record' });
    await tablet.returnToForeground();

    tablet.settings.update({ lastTab: 'Do' });

    expect(tablet.getSnapshot().continueOffer).toBeNull();
  });

  test('is offered to a device whose clock is a day fast', async () => {
    const { phone, tablet } = await launchLinkedDevices();
    phone.clock.setCurrentTime(new Date(Date.now() + millisecondsInDay));
    await phone.changeSettings({ lastTab: 'Record' });

    await tablet.changeSettings({ lastTab: 'Do' });
    await phone.returnToForeground();

    expect(phone.getSnapshot().continueOffer).toMatchObject({ tab: 'Do' });
  });

  test("left unsent by an earlier visit does not replace the other device's", async () => {
    const { phone, tablet } = await launchLinkedDevices();
    phone.syncBackend.failureReason = 'unreachable';
    await phone.changeSettings({ lastTab: 'Record' });
    await tablet.changeSettings({ lastTab: 'Do' });

    await phone.relaunch();

    expect(listServerValues(phone)[0].continue.tab).toBe('Do');
  });

  test('leads to its photo when this device has it', async () => {
    const device = await launchSyncDevice();
    const { id } = seedPhoto(device, {});

    const target = getContinueTarget(device.database, { tab: 'You', lastPhotoId: id }, false);

    expect(target).toEqual({ tab: 'You', photoId: id });
  });

  test.each([
    ['an unknown photo id', 'Record', true, 'Record'],
    ['a hidden Ask tab', 'Ask', false, 'You'],
    ['a visible Ask tab', 'Ask', true, 'Ask'],
  ])('with %s leads to a tab only', async (_name, tab, isAskVisible, expectedTab) => {
    const { database } = await launchSyncDevice();

    const target = getContinueTarget(database, { tab, lastPhotoId: 'unknown' }, isAskVisible);

    expect(target).toEqual({ tab: expectedTab, photoId: null });
  });
});
