import { launchWithoutScreens } from '../../../dev/launchWithoutScreens';
import { seedCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { seedReading } from '../../../dev/scenarios/seedModelOutput';
import { seedPhoto, seedPhotos } from '../../../dev/scenarios/seedPhotos';
import {
  createDevice,
  getActivity,
  readJournal,
  restoreBackup,
  saveBackup,
} from '../../../test/backup/backupTestUtilities';
import { interceptStorageCalls } from '../../../test/interceptStorageCalls';
import { pendingFiles, photoEntries } from '../../database/schema/photos';

let archive;
let photos;
let localPhoto;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(jest.clearAllTimers);

beforeAll(async () => {
  const source = await createDevice();
  photos = seedPhotos(source, [{ daysAgo: 2 }, { daysAgo: 1 }]);
  seedReading(source, photos[1].id);
  seedCareSessions(source, { dayCount: 1 });
  archive = await saveBackup(source);
  localPhoto = seedPhoto(source);
});

/** Has a photo of its own, and one of the backup's rows without its files. */
async function createTarget() {
  const target = await createDevice();
  target.database.write((transaction) =>
    transaction.insert(photoEntries).values([photos[0], localPhoto]).run(),
  );
  target.documentFiles.writeText(localPhoto.localUri, 'image');
  return target;
}

/** Calls `onCall` before every storage call of the restore. */
async function restoreAndRelaunch(onCall) {
  const target = await createTarget();
  let callCount = 0;
  const stopIntercepting = interceptStorageCalls(target, () => onCall(callCount++, target));
  await restoreBackup(target, archive);
  stopIntercepting();

  return { callCount, activity: getActivity(target), app: await launchWithoutScreens(target) };
}

function throwFault() {
  throw new Error('Injected fault');
}

test.each(
  Object.entries({
    'one failed storage call': (index, faultIndex) => index === faultIndex && throwFault(),
    'a process kill': (index, faultIndex) => index >= faultIndex && throwFault(),
    'a cancellation': (index, faultIndex, { backup }) =>
      index === faultIndex && backup.dismissActivity(),
  }),
)(
  'after %s at any step, the journal is the old or the new one, as reported',
  async (_, injectFault) => {
    const oldJournal = readJournal(await createTarget());
    const baseline = await restoreAndRelaunch(() => undefined);
    const newJournal = readJournal(baseline.app);
    expect(newJournal).not.toEqual(oldJournal);

    for (let faultIndex = 0; faultIndex < baseline.callCount; faultIndex += 1) {
      const { activity, app } = await restoreAndRelaunch((index, target) =>
        injectFault(index, faultIndex, target),
      );

      const expectedJournal = activity.status === 'restored' ? newJournal : oldJournal;
      expect({ faultIndex, ...readJournal(app) }).toEqual({ faultIndex, ...expectedJournal });
      expect(app.database.select().from(pendingFiles).all()).toEqual([]);
      expect(app.disk.listPaths('cache')).toEqual([]);
    }
  },
  60_000,
);
