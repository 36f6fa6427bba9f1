import { unzipSync } from 'fflate';

import { createFakeContext } from '../dev/fakes/createFakeContext';
import { createFakeKeyValueStore } from '../dev/fakes/createFakeKeyValueStore';
import { seedPhoto, seedPhotoHistory } from '../dev/scenarios/seedPhotos';
import { failStatements } from '../test/failStatements';
import { createLauncher } from './createLauncher';
import { writePendingDeletion } from './domain/dataDeletion/pendingDeletion';
import { getLatestPhoto } from './domain/photos/photoRepository';
import { acceptDisclaimer } from './domain/settings/acceptDisclaimer';

const DAMAGES = {
  'a database that does not open': ({ databaseDriver }) => {
    databaseDriver.openError = new Error('database disk image is malformed');
  },
  'invalid settings': ({ keyValueStore }) => keyValueStore.setString('settings', '{"syncOn":1}'),
  'invalid reminders': ({ keyValueStore }) => keyValueStore.setString('reminders', '{'),
};

async function launchAfter(damageData) {
  const context = await createFakeContext();
  const photo = seedPhoto(context);
  // The seeding context's settings store must not observe the damage.
  const keyValueStore = createFakeKeyValueStore();
  const services = { ...context, keyValueStore };
  damageData(services);
  const launcher = createLauncher(services);
  await launcher.launch();
  return { ...services, launcher, photo };
}

const damageDatabase = DAMAGES['a database that does not open'];

describe.each(Object.entries(DAMAGES))('with %s', (_, damageData) => {
  test('the launch fails', async () => {
    const { launcher } = await launchAfter(damageData);

    expect(launcher.getSnapshot().status).toBe('failed');
  });

  test('Delete All erases the photos and launches', async () => {
    const { launcher, disk } = await launchAfter(damageData);

    await launcher.discardStoredData();

    expect(launcher.getSnapshot().status).toBe('ready');
    expect(disk.listPaths('documents/photos')).toEqual([]);
  });
});

test('a retry after a passing fault opens the same journal', async () => {
  const { launcher, databaseDriver, photo } = await launchAfter(damageDatabase);
  databaseDriver.openError = null;

  await launcher.launch();

  expect(getLatestPhoto(launcher.getSnapshot().sharedState.database)).toEqual(photo);
});

test('the raw export holds the database files and the photos', async () => {
  const { launcher, documentFiles, shareSheet, photo } = await launchAfter(damageDatabase);
  documentFiles.writeText('SQLite/journal.db', 'damaged');

  await launcher.exportRawFiles();

  expect(Object.keys(unzipSync(shareSheet.sharedFiles[0].bytes))).toEqual(
    expect.arrayContaining(['SQLite/journal.db', photo.localUri]),
  );
});

test('with app lock on, the raw export needs a successful prompt', async () => {
  const { launcher, shareSheet } = await launchAfter((services) => {
    damageDatabase(services);
    services.keyValueStore.setString('settings', '{"isAppLockOn":true}');
    services.authenticator.result = 'cancelled';
  });

  await launcher.exportRawFiles();

  expect(shareSheet.sharedFiles).toEqual([]);
});

test('with app lock on, Delete All needs a successful prompt', async () => {
  const { launcher, documentFiles, photo } = await launchAfter((services) => {
    damageDatabase(services);
    services.keyValueStore.setString('settings', '{"isAppLockOn":true}');
    services.authenticator.result = 'cancelled';
  });

  await launcher.discardStoredData();

  expect(documentFiles.hasFile(photo.localUri)).toBe(true);
});

test('Delete All leaves sync off when the settings could not be read', async () => {
  const { launcher } = await launchAfter(DAMAGES['invalid settings']);

  await launcher.discardStoredData();

  expect(launcher.getSnapshot().sharedState.settings.getSnapshot().syncOn).toBe(false);
});

describe('with a Delete All that was interrupted', () => {
  const interruptDeletion = ({ keyValueStore }) =>
    writePendingDeletion(keyValueStore, { shouldRemoveModels: false });

  test('a damaged database does not keep it from finishing', async () => {
    const { launcher } = await launchAfter((services) => {
      damageDatabase(services);
      interruptDeletion(services);
    });

    expect(launcher.getSnapshot().sharedState?.dataDeletion.getSnapshot()).toBe('idle');
  });

  test('the return to default settings is not synced as an edit', async () => {
    const { launcher, syncBackend } = await launchAfter((services) => {
      services.keyValueStore.setString('settings', '{"colorScheme":"dark","lastTab":"More"}');
      interruptDeletion(services);
    });
    const { sharedState } = launcher.getSnapshot();

    acceptDisclaimer(sharedState);
    await sharedState.sync.syncNow();

    expect(syncBackend.requests).toEqual([]);
  });
});

test('the journal opens on a full disk', async () => {
  const { launcher } = await launchAfter(({ databaseDriver }) => {
    failStatements(databaseDriver, 'BEGIN IMMEDIATE');
  });

  expect(launcher.getSnapshot().status).toBe('ready');
});

test('a launch with 2,600 photos runs the same queries and reads as many rows as one with 20', async () => {
  async function countLaunchQueries(photoCount) {
    const context = await createFakeContext();
    seedPhotoHistory(context, photoCount);
    return context.databaseDriver.countQueriesAsync(createLauncher(context).launch);
  }

  expect(await countLaunchQueries(2600)).toEqual(await countLaunchQueries(20));
});
