import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { createSharedState } from '../../createSharedState';
import { runLaunchTasks } from '../../runLaunchTasks';
import { getVisitReport } from './getVisitReport';
import { listReportPairs } from './listReportPairs';
import { shareVisitReport } from './shareVisitReport';

let context;

beforeEach(async () => {
  context = await createFakeContext();
  context.clock.setCurrentTime(new Date(2027, 0, 12, 8));
  seedPhoto(context, {});
});

async function shareReport(signal?) {
  const report = getVisitReport(context.database, {
    currentDate: '2027-01-12',
    careDate: '2027-01-12',
    locale: context.deviceInfo.getLocale(),
    pairs: listReportPairs(context.database, {}),
  });
  await shareVisitReport(context, report, signal);
}

test.each([
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  [null, 595],
])('the page in region %s is %i pt wide', async (regionCode, widthPt) => {
  context.deviceInfo.locale.regionCode = regionCode;

  await shareReport();

  expect(context.pdfRenderer.requests[0].layout).toMatchObject({ widthPt });
});

test('the PDF is removed on iOS when the share sheet closes', async () => {
  await shareReport();

  expect(context.shareSheet.sharedFiles[0].uri).toMatch(/dental-visit-report-2027-01-12.pdf$/);
  expect(context.disk.listPaths('cache')).toEqual([]);
});

test('the PDF stays on Android in the directory that the next launch deletes', async () => {
  context = await createFakeContext(await createFakeServices({ platform: 'android' }));

  await shareReport();

  expect(context.disk.listPaths('cache')).toEqual([expect.stringMatching(/^cache\/shared\//)]);
});

test('a PDF that could not be moved is deleted at the next launch', async () => {
  const { moveFile } = context.cacheFiles;
  context.cacheFiles.moveFile = (uri, path) =>
    path.endsWith('.pdf') ? Promise.reject(new Error('Move failed')) : moveFile(uri, path);
  await expect(shareReport()).rejects.toThrow('Move failed');

  await runLaunchTasks(createSharedState(context));

  expect(context.disk.listPaths('cache')).toEqual([]);
});

test('the PDF is neither shared nor kept after an abort', async () => {
  const controller = new AbortController();
  context.disk.onChange = (path) => path.endsWith('.pdf') && controller.abort();

  await expect(shareReport(controller.signal)).rejects.toThrow('aborted');

  expect(context.shareSheet.sharedFiles).toEqual([]);
  expect(context.disk.listPaths('cache')).toEqual([]);
});
