import { strFromU8, unzipSync } from 'fflate';

import { applyScenarios } from '../../../dev/scenarios/applyScenarios';
import { seedReading } from '../../../dev/scenarios/seedModelOutput';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { createDevice, getActivity, saveBackup } from '../../../test/backup/backupTestUtilities';
import { importSelection } from '../../../test/photos/photoTestUtilities';
import { createBackupController } from './backupController';
import { isBackupReminderDue } from './backupReminder';

const getSavedAtMs = ({ backup }) => backup.getSnapshot().history.savedAtMs;
const readRecords = (bytes, name) =>
  JSON.parse(strFromU8(unzipSync(bytes)[`records/${name}.json`]));

let device;
let photo;

beforeEach(async () => {
  device = await createDevice();
  photo = seedPhoto(device, { note: 'Tender' });
});

test('writes readable JSON beside the JPEGs', async () => {
  const bytes = await saveBackup(device);

  expect(readRecords(bytes, 'photos')).toMatchObject([
    { note: 'Tender', takenAt: photo.takenAt.toISOString(), localUri: photo.localUri },
  ]);
  expect(unzipSync(bytes)[photo.localUri]).toHaveLength(
    device.documentFiles.getFileSize(photo.localUri),
  );
});

test('holds no draft, consent, lock, token or entitlement', async () => {
  await applyScenarios(device, ['signedIn', 'pro']);
  device.settings.update({ isAppLockOn: true });
  const { drafts } = await importSelection(device, [{}]);
  const secrets = [...device.keychain.items.values()];
  expect(secrets).not.toEqual([]);

  const archiveText = Buffer.from(await saveBackup(device)).toString('latin1');

  const settingNames = ['disclaimerAcceptedAt', 'isAppLockOn', 'proActive'];
  for (const text of [drafts[0].id, drafts[0].localUri, ...settingNames, ...secrets]) {
    expect(archiveText).not.toContain(text);
  }
});

test('leaves out a reading that is still running', async () => {
  seedReading(device, photo.id, { status: 'running' });

  expect(readRecords(await saveBackup(device), 'readings')).toEqual([]);
});

test('reports a photo whose file is not on the device', async () => {
  device.documentFiles.deletePath(photo.localUri);

  await saveBackup(device);

  expect(getActivity(device).archive).toMatchObject({ photoCount: 0, missingPhotoCount: 1 });
});

test('keeps no copy in the cache', async () => {
  await saveBackup(device);

  expect(device.disk.listPaths('cache')).toEqual([]);
});

test('remembers the date of a confirmed save across a relaunch', async () => {
  await saveBackup(device);

  expect(getSavedAtMs({ backup: createBackupController(device) })).toBe(
    getActivity(device).archive.createdAt.getTime(),
  );
});

test('records no date when the destination fails', async () => {
  device.documentPicker.saveError = new Error('ENOSPC');

  await saveBackup(device);

  expect(getActivity(device).failure).toEqual({ reason: 'destinationFailed' });
  expect(getSavedAtMs(device)).toBeNull();
});

test('records a shared backup only once the user confirms it', async () => {
  await device.backup.prepareSharedBackup();
  expect(getSavedAtMs(device)).toBeNull();

  device.backup.confirmSharedBackup();

  expect(getSavedAtMs(device)).not.toBeNull();
});

test('checks the free storage before writing anything', async () => {
  device.disk.freeBytes = 1e6;
  device.disk.onChange = jest.fn();

  await saveBackup(device);

  expect(getActivity(device).failure.reason).toBe('insufficientStorage');
  expect(device.disk.onChange).not.toHaveBeenCalled();
});

test('fails when the system empties the cache before the files are archived', async () => {
  const { createArchive } = device.archiver;
  device.archiver.createArchive = (...args) => {
    device.cacheFiles.deletePath('backup/staging/photos');
    return createArchive(...args);
  };

  expect(await saveBackup(device)).toBeUndefined();
  expect(getActivity(device).status).toBe('failed');
});

describe('while archiving', () => {
  let saving;

  beforeEach(async () => {
    device.archiver.isStalled = true;
    saving = saveBackup(device);
    await new Promise((resolve) =>
      device.backup.subscribe(() => getActivity(device).stage === 'archiving' && resolve()),
    );
  });

  test('cancelling saves nothing and leaves nothing in the cache', async () => {
    device.backup.dismissActivity();

    expect(await saving).toBeUndefined();
    expect(getActivity(device)).toEqual({ status: 'idle' });
    expect(device.disk.listPaths('cache')).toEqual([]);
  });

  test('the screen stays on until the task ends', async () => {
    expect(device.keepAwake.activeTags.size).toBe(1);

    device.backup.dismissActivity();
    await saving;

    expect(device.keepAwake.activeTags.size).toBe(0);
  });

  test('a second window cannot start another task', async () => {
    await device.backup.prepareSharedBackup();

    expect(getActivity(device)).toMatchObject({ status: 'running', stage: 'archiving' });
  });
});

describe('the reminder', () => {
  const currentTime = new Date('2027-01-31T12:00:00Z');
  const toMs = (daysAgo) => daysAgo && currentTime.getTime() - daysAgo * 86_400_000;

  test.each([
    { photoCount: 9, savedDaysAgo: null, dismissedDaysAgo: null, isDue: false },
    { photoCount: 10, savedDaysAgo: null, dismissedDaysAgo: null, isDue: true },
    { photoCount: 10, savedDaysAgo: 29, dismissedDaysAgo: null, isDue: false },
    { photoCount: 10, savedDaysAgo: 30, dismissedDaysAgo: null, isDue: true },
    { photoCount: 10, savedDaysAgo: 90, dismissedDaysAgo: 29, isDue: false },
    { photoCount: 10, savedDaysAgo: 90, dismissedDaysAgo: 30, isDue: true },
  ])('%j', ({ photoCount, savedDaysAgo, dismissedDaysAgo, isDue }) => {
    const history = {
      savedAtMs: toMs(savedDaysAgo),
      reminderDismissedAtMs: toMs(dismissedDaysAgo),
    };

    expect(isBackupReminderDue(history, photoCount, currentTime)).toBe(isDue);
  });
});
