import { sql } from 'drizzle-orm';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { launchWithoutScreens } from '../../../dev/launchWithoutScreens';
import { applyScenarios } from '../../../dev/scenarios/applyScenarios';
import { seedAskItems, seedReading } from '../../../dev/scenarios/seedModelOutput';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { getActivity, restoreBackup, saveBackup } from '../../../test/backup/backupTestUtilities';
import { interceptStorageCalls } from '../../../test/interceptStorageCalls';
import { listTableNames } from '../../database/appDatabase';
import { addCostItem } from '../costEstimate/costEdits';
import { runReading } from '../photoReadings/runReading';
import { getLatestPhoto } from '../photos/photoRepository';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { addVisitQuestion } from '../visitQuestions/visitQuestionEdits';

const MARKER = 'marker-7f3a';
const ERASED_STATE = {
  populatedTables: [],
  filePaths: ['documents/install-marker'],
  keys: ['settings'],
  keychainItems: [],
  notificationCount: 0,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(jest.clearAllTimers);

async function launchWithData(...scenarios) {
  const context = await createFakeContext();
  await applyScenarios(context, ['careStreak', 'signedIn', ...scenarios]);
  seedReading(context, seedPhoto(context, { note: MARKER }).id);
  seedAskItems(context, [{ question: MARKER }]);
  addVisitQuestion(context, { text: MARKER });
  addCostItem(context, { name: MARKER, costMinor: 100, coveragePct: 0 });
  context.cacheFiles.writeText('ImagePicker/copy.jpg', MARKER);

  const app = await launchWithoutScreens(context);
  await app.reminders.updateReminder('morning', { isOn: true });
  await jest.advanceTimersByTimeAsync(5000);
  return app;
}

/** Also lets any timer that outlived the deletion fire. */
async function deleteAll(app, shouldRemoveModels = true) {
  await app.dataDeletion.startDeletion({ shouldRemoveModels });
  await jest.advanceTimersByTimeAsync(60_000);
}

function describeStorage({ database, disk, keyValueStore, keychain, localNotifications }) {
  const hasRows = (name) =>
    database
      .select({ one: sql`1` })
      .from(sql.identifier(name).getSQL())
      .all().length > 0;
  return {
    populatedTables: listTableNames(database).filter(hasRows),
    filePaths: disk.listPaths(),
    keys: keyValueStore.listKeys(),
    keychainItems: [...keychain.items.keys()],
    notificationCount: localNotifications.scheduledNotifications.size,
  };
}

const listModelPaths = ({ disk }) => disk.listPaths('documents/models');

test('leaves no row, file, key or reminder', async () => {
  const app = await launchWithData('modelsInstalled');

  await deleteAll(app);

  expect(describeStorage(app)).toEqual(ERASED_STATE);
});

test("leaves none of the user's text in the database bytes", async () => {
  const app = await launchWithData();
  const containsMarker = () => Buffer.from(app.databaseDriver.exportBytes()).includes(MARKER);
  expect(containsMarker()).toBe(true);

  await deleteAll(app);

  expect(containsMarker()).toBe(false);
});

// The in-memory database has no write-ahead log, so its bytes cannot show this.
test('vacuums the database and truncates the write-ahead log after deleting the rows', async () => {
  const app = await launchWithData();
  const statements = [];
  app.databaseDriver.onStatement = (statement) => statements.push(statement);

  await deleteAll(app);

  expect(statements.join('; ')).toMatch(/DELETE FROM.*COMMIT.*VACUUM.*wal_checkpoint\(TRUNCATE\)/);
});

test('deletes the account on the sync server', async () => {
  const app = await launchWithData();
  expect(app.syncBackend.tables.valuesByAccountId.size).toBe(1);

  await deleteAll(app);

  expect(app.syncBackend.tables.valuesByAccountId.size).toBe(0);
});

test('resets the settings', async () => {
  const app = await launchWithData();
  app.settings.update({ colorScheme: 'dark', isAppLockOn: true });

  await deleteAll(app);

  expect(app.settings.getSnapshot()).toEqual(DEFAULT_SETTINGS);
});

test('keeps sync off', async () => {
  const app = await launchWithData('syncOff');

  await deleteAll(app);

  expect(app.settings.getSnapshot().syncOn).toBe(false);
});

test('keeps downloaded models unless asked to remove them', async () => {
  const app = await launchWithData('modelsInstalled');

  await deleteAll(app, false);

  expect(listModelPaths(app)).toHaveLength(3);
});

describe('leaves nothing behind when it runs during', () => {
  test('a download', async () => {
    const app = await launchWithData('slowHub');
    app.modelAssets.downloadModel('vision');
    await jest.advanceTimersByTimeAsync(5000);
    expect(listModelPaths(app)).not.toEqual([]);

    await deleteAll(app, false);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
  });

  test('a reading', async () => {
    const app = await launchWithData('modelsInstalled', 'visionModelPending');
    const onStageChange = jest.fn();
    const { signal } = new AbortController();
    const options = { signal, onStageChange, onDescriptionChange: jest.fn() };
    void Promise.allSettled([runReading(app, getLatestPhoto(app.database), options)]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onStageChange).toHaveBeenLastCalledWith({ name: 'observing' });

    await deleteAll(app);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
  });

  test('an Ask answer', async () => {
    const app = await launchWithData('ask', 'systemModelPending');
    void app.ask.askQuestion('Why do my gums bleed?');
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.ask.getSnapshot()).not.toBeNull();

    await deleteAll(app);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
  });

  test('a care session', async () => {
    const app = await launchWithData();
    app.careTimer.registerVisibleTimer();
    app.careTimer.startSession();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.careTimer.getSnapshot().elapsedSec).toBe(30);

    await deleteAll(app);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
  });

  test.each([
    ['awaits confirmation', { status: 'reviewing' }],
    ['is moving files', { stage: 'restoring', percent: 50 }],
  ])('a restore that %s', async (_, expectedActivity) => {
    const app = await launchWithData();
    const archive = await saveBackup(app);
    app.documentFiles.deletePath('photos');
    // Each move waits for a timer, so that the deletion starts between two of them.
    const { moveFile } = app.documentFiles;
    app.documentFiles.moveFile = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await moveFile(...args);
    };
    void restoreBackup(app, archive, () => expectedActivity.stage && app.backup.confirmRestore());
    await jest.advanceTimersByTimeAsync(1500);
    expect(getActivity(app)).toMatchObject(expectedActivity);

    await Promise.all([deleteAll(app), jest.advanceTimersByTimeAsync(1000)]);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
    expect(app.backup.getSnapshot()).toMatchObject({
      activity: { status: 'idle' },
      history: { savedAtMs: null },
    });
  });

  test('a pending sync write', async () => {
    const app = await launchWithData();
    app.syncBackend.onRequest = (name, signal) =>
      name === 'set prefs' ? new Promise((resolve) => (signal.onabort = resolve)) : undefined;
    app.settings.update({ colorScheme: 'dark' });
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.syncBackend.requests.at(-1).name).toBe('set prefs');

    await deleteAll(app);

    expect(describeStorage(app)).toEqual(ERASED_STATE);
  });
});

describe('with a fault that persists', () => {
  const listPhotoPaths = ({ disk }) => disk.listPaths('documents/photos');

  test('a second attempt finishes on a disk that the photos had filled', async () => {
    const app = await launchWithData();
    app.databaseDriver.onStatement = (statement) => {
      if (statement === 'VACUUM' && listPhotoPaths(app).length > 0) throw new Error('disk is full');
    };
    await deleteAll(app);

    await app.dataDeletion.finishPendingDeletion();

    expect(app.dataDeletion.getSnapshot()).toBe('idle');
  });

  test('a keychain that fails does not keep the rows and photos', async () => {
    const app = await launchWithData();
    app.keychain.setItem = () => Promise.reject(new Error('Keystore unavailable'));

    await deleteAll(app);

    expect([describeStorage(app).populatedTables, listPhotoPaths(app)]).toEqual([[], []]);
  });

  test('a step that fails is reported', async () => {
    const app = await launchWithData();
    app.cacheCleaner.clearCaches = () => Promise.reject(new Error('Permission denied'));

    await deleteAll(app);

    expect(app.dataDeletion.getSnapshot()).toBe('failed');
  });
});

describe('after a storage fault and a relaunch', () => {
  async function deleteAllWithFault(faultIndex) {
    const app = await launchWithData('modelsInstalled');
    const initialState = describeStorage(app);
    let callCount = 0;
    const stopIntercepting = interceptStorageCalls(app, () => {
      if (callCount++ === faultIndex) throw new Error(`Injected fault: faultIndex=${faultIndex}`);
    });
    await Promise.allSettled([deleteAll(app)]);
    const wasFaultReached = callCount > faultIndex;

    stopIntercepting();
    jest.clearAllTimers();
    const relaunchedApp = await launchWithoutScreens(app);
    await jest.advanceTimersByTimeAsync(5000);
    return { wasFaultReached, initialState, state: describeStorage(relaunchedApp) };
  }

  test('nothing is deleted when the pending flag could not be set', async () => {
    const { initialState, state } = await deleteAllWithFault(0);

    expect(state).toEqual(initialState);
  });

  test('everything is deleted whichever later call failed', async () => {
    for (let faultIndex = 1; ; faultIndex += 1) {
      const { wasFaultReached, state } = await deleteAllWithFault(faultIndex);

      expect({ faultIndex, ...state }).toEqual({ faultIndex, ...ERASED_STATE });
      if (!wasFaultReached) break;
    }
  });
});
