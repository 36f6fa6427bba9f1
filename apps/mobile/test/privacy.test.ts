// The app's shared state with its real HTTP adapters, the real sync server and a loopback model
// hub. Only adapters may use the network, and the HTTP ones do so through `fetch`, recorded here.
import { syncPaths } from '@dental-photo-journal/sync-protocol';

import { calculateSha256 } from '../../server/src/deviceToken';
import { setUpTestServer } from '../../server/test/setUpTestServer';
import { createFakeContext } from '../dev/fakes/createFakeContext';
import { seedPhoto } from '../dev/scenarios/seedPhotos';
import { createModelHubAdapter } from '../src/adapters/http/createModelHubAdapter';
import { createSyncBackendAdapter } from '../src/adapters/http/createSyncBackendAdapter';
import { createSharedState } from '../src/createSharedState';
import { addCostItem } from '../src/domain/costEstimate/costEdits';
import { toLocalDate } from '../src/domain/dates/localDate';
import { addCheckIn, addLesion } from '../src/domain/lesions/lesionEdits';
import { setLesionReminder } from '../src/domain/lesions/lesionReminders';
import { createModelAssetController } from '../src/domain/modelAssets/modelAssetController';
import { MODEL_MANIFEST } from '../src/domain/modelAssets/modelManifest';
import { analyzeTimeLapse } from '../src/domain/photoComparison/timeLapse';
import { getReading } from '../src/domain/photoReadings/readingRepository';
import { runReading } from '../src/domain/photoReadings/runReading';
import { updateDraft } from '../src/domain/photos/draftRepository';
import { deletePhoto } from '../src/domain/photos/editPhoto';
import { getLatestPhoto } from '../src/domain/photos/photoRepository';
import { saveDrafts } from '../src/domain/photos/saveDrafts';
import { acceptDisclaimer } from '../src/domain/settings/acceptDisclaimer';
import { addVisitQuestion } from '../src/domain/visitQuestions/visitQuestionEdits';
import { DEFAULT_REPORT_SECTIONS, getVisitReport } from '../src/domain/visitReport/getVisitReport';
import { listReportPairs } from '../src/domain/visitReport/listReportPairs';
import { shareVisitReport } from '../src/domain/visitReport/shareVisitReport';
import { restoreBackup, saveBackup } from './backup/backupTestUtilities';
import { startLoopbackHub } from './modelAssets/startLoopbackHub';
import { createSyntheticModel } from './modelAssets/syntheticModels';
import { waitForModel } from './modelAssets/waitForModel';
import { importSelection } from './photos/photoTestUtilities';

const MARKER = 'privatemarker';
/** The first bytes of every JPEG, in base64, in hexadecimal and as a JSON array. */
const JPEG_PATTERN = /\/9j\/|ffd8ffe|255,216,255/;

/**
 * One case per feature. A case uses its feature with MARKER in every text field, and returns any
 * other strings that must stay on the device.
 */
const featureCases = {
  async photos(app) {
    const { drafts } = await importSelection(app, [{ fileName: `${MARKER}.jpg` }]);
    updateDraft(app, drafts[0].id, { note: MARKER });
    await saveDrafts(app, 'main');
    return [getLatestPhoto(app.database).localUri];
  },
  async 'care sessions and health sharing'(app) {
    await app.healthSharing.turnSharingOn('brushing');
    const hideTimer = app.careTimer.registerVisibleTimer();
    app.careTimer.startSession();
    app.careTimer.toggleStep('brushed');
    app.clock.advanceByMs(120_000);
    const session = app.careTimer.finishSession();
    hideTimer();
    await app.healthSharing.writePendingSessions();
    return [session.id, 'brushed', 'healthBrushing'];
  },
  async 'comparison and time-lapse'(app) {
    const photos = [9, 1].map((daysAgo) => seedPhoto(app, { daysAgo, note: MARKER }));
    await analyzeTimeLapse(app, photos, new AbortController().signal, () => undefined);
    return [photos[0].id];
  },
  async 'watched spots'(app) {
    const lesionId = addLesion(app, {
      kind: 'lump',
      location: 'leftCheek',
      firstNoticedDate: toLocalDate(app.clock.getCurrentTime()),
      note: MARKER,
    });
    await addCheckIn(app, lesionId, { change: 'bleeding', note: MARKER });
    await setLesionReminder(app, lesionId, true);
    const photo = seedPhoto(app, { photoView: 'other', lesionId, note: MARKER });
    return [lesionId, photo.id, 'lump', 'leftCheek', 'bleeding'];
  },
  async reminders(app) {
    await app.reminders.updateReminder('evening', { isOn: true });
    return ['evening'];
  },
  async 'app lock'(app) {
    await app.appLock.setLockOn(true);
    return ['isAppLockOn'];
  },
  async 'backup and restore'(app) {
    const photo = seedPhoto(app, { note: MARKER });
    const archive = await saveBackup(app);
    deletePhoto(app, photo.id);
    expect((await restoreBackup(app, archive)).summary.restoredPhotoCount).toBe(1);
    return [photo.localUri, app.documentPicker.files[0].name, 'savedAtMs'];
  },
  async readings(app) {
    const photo = seedPhoto(app, { note: MARKER });
    app.modelFiles.installModels(['vision']);
    const readingId = await runReading(
      { ...app, modelAssets: createModelAssetController(app) },
      photo,
      { signal: new AbortController().signal, onStageChange() {}, onDescriptionChange() {} },
    );
    const { description, visionLabels } = getReading(app.database, readingId);
    return [readingId, description, ...visionLabels];
  },
  async ask(app) {
    await app.ask.askQuestion(`Why do my gums bleed, ${MARKER}?`);
  },
  packs: (app) => app.packSearch.searchPacks(`gums ${MARKER}`).map(({ title }) => title),
  'visit questions'(app) {
    addVisitQuestion(app, { text: MARKER, answer: MARKER });
  },
  'cost estimate'(app) {
    addCostItem(app, { name: MARKER, costMinor: 98_765_432, coveragePct: 50 });
    return ['98765432'];
  },
  async 'Pro and the visit report'(app) {
    await app.purchases.buyPlan('pro_yearly', 'main');
    seedPhoto(app, { note: MARKER });
    addVisitQuestion(app, { text: MARKER });
    const report = getVisitReport(app.database, {
      currentDate: '2027-01-12',
      locale: app.deviceInfo.getLocale(),
      pairs: listReportPairs(app.database, {}),
      sections: DEFAULT_REPORT_SECTIONS,
    });
    await shareVisitReport(app, report);
    return ['proActive', 'pro_yearly'];
  },
  async 'model downloads'(app) {
    seedPhoto(app, { note: MARKER });
    const model = createSyntheticModel('text', 1000);
    const hub = await startLoopbackHub([model]);
    const controller = createModelAssetController(
      { ...app, modelHub: createModelHubAdapter(hub.url) },
      { ...MODEL_MANIFEST, text: model },
    );
    controller.downloadModel('text');
    await waitForModel(controller, 'text');
    await hub.close();
    expect(hub.requestedRanges).not.toEqual([]);
  },
  async 'sign-in'(app) {
    app.signInProvider.identity = { userId: MARKER, name: MARKER, email: `${MARKER}@example.com` };
    expect(await app.sync.signIn()).toBe('linked');
  },
};

const testServer = setUpTestServer();
let app;
let fetchSpy;

beforeEach(async () => {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
  const serverUrl = await (await testServer.startServer()).listen();
  const context = await createFakeContext();
  context.signInProvider.createIdToken = (sub, rawNonce) =>
    testServer.getIdentityProvider().createIdToken({ sub, nonce: calculateSha256(rawNonce) });
  acceptDisclaimer(context);
  app = createSharedState({ ...context, syncBackend: createSyncBackendAdapter(serverUrl) });
  app.sync.start();
});

afterEach(() => fetchSpy.mockRestore());

async function syncEverything() {
  app.settings.update({ colorScheme: 'dark', lastTab: 'Record' });
  app.appLifecycle.setState('background');
  await app.sync.syncNow();
}

test.each(Object.keys(featureCases))('%s: nothing personal is sent', async (featureName) => {
  const privateStrings = (await featureCases[featureName](app)) ?? [];

  await syncEverything();

  const traffic = JSON.stringify(fetchSpy.mock.calls);
  expect(traffic).toContain(syncPaths.continue);
  expect(traffic).not.toMatch(JPEG_PATTERN);
  for (const [, { body = '' }] of fetchSpy.mock.calls) expect(typeof body).toBe('string');
  for (const text of [MARKER, ...privateStrings]) expect(traffic).not.toContain(text);
});

test('PostgreSQL holds only preferences, the tab and the photo id', async () => {
  const photo = seedPhoto(app, { note: MARKER });
  await featureCases['care sessions and health sharing'](app);

  await syncEverything();

  const sha256 = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(await testServer.readTables()).toEqual({
    accounts: [
      {
        id: sha256,
        prefs: { colorScheme: 'dark', dayStartHour: 0, isCueSoundOn: true, onDeviceAnswers: false },
        continue_note: { tab: 'Record', lastPhotoId: photo.id, updatedAt: expect.any(String) },
        last_active_on: expect.anything(),
      },
    ],
    devices: [{ token_hash: sha256, account_id: sha256 }],
  });
});

test('Delete All leaves no row in PostgreSQL', async () => {
  await app.sync.signIn();
  await syncEverything();

  await app.sync.reset();
  await app.sync.syncNow();

  expect(await testServer.readTables()).toEqual({ accounts: [], devices: [] });
});
