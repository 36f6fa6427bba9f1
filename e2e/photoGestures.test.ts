import { pressButton, waitForText } from './support/pageActions';
import { startPreviewBrowser } from './support/previewBrowser';
import { performTouchGesture } from './support/touchGestures';

const PINCH_OUT = [
  { from: [-20, 0], to: [-80, 0] },
  { from: [20, 0], to: [80, 0] },
];

let browser;
let page;

beforeAll(async () => {
  browser = await startPreviewBrowser();
  page = await browser.openPage();
});

afterAll(() => browser.close());

const getImage = (name) => page.getByRole('img', { name });
const getPhotoBox = (name) => getImage(name).locator('img').last().boundingBox();
const getSliderValue = async (name) =>
  Number(await page.getByRole('slider', { name }).getAttribute('aria-valuenow'));

async function openCompare(mode) {
  await browser.relaunchApp(page, { scenario: 'comparisonSuggested' });
  await pressButton(page, /^Compare$/);
  await page.getByRole('radio', { name: mode }).click();
}

test('pinching one photo zooms both', async () => {
  await openCompare('Side by side');
  const initialBox = await getPhotoBox('Newer photo');

  await performTouchGesture(getImage('Older photo'), ...PINCH_OUT);

  expect((await getPhotoBox('Newer photo')).width).toBeGreaterThan(1.5 * initialBox.width);
});

test('dragging an unzoomed photo moves the divider', async () => {
  await openCompare('Slider');

  await performTouchGesture(getImage('Both photos'), { from: [0, -40], to: [118, -40] });

  expect(await getSliderValue('Divider')).toBe(80);
});

test('dragging a zoomed photo pans it and leaves the divider', async () => {
  await openCompare('Slider');
  await performTouchGesture(getImage('Both photos'), ...PINCH_OUT);
  const zoomedBox = await getPhotoBox('Both photos');

  await performTouchGesture(getImage('Both photos'), { from: [0, -40], to: [118, -40] });

  expect((await getPhotoBox('Both photos')).x).toBeGreaterThan(zoomedBox.x + 80);
  expect(await getSliderValue('Divider')).toBe(50);
});

test('the fade slider follows the finger', async () => {
  await openCompare('Fade');

  await performTouchGesture(page.getByRole('slider'), { from: [0, 0], to: [-180, 0] });

  expect(await getSliderValue('Fade to the newer photo')).toBe(0);
});

test('a two-finger turn is saved as a rotation of the older photo', async () => {
  await openCompare('Slider');
  await pressButton(page, 'Line these up?');
  await pressButton(page, 'Reset');

  await performTouchGesture(
    getImage('The older photo over the newer photo'),
    { from: [-80, 0], to: [-64, -48] },
    { from: [80, 0], to: [64, 48] },
  );
  await pressButton(page, 'Save');
  await waitForText(page, 'Adjusted');

  const [[storedTransform]] = await page.evaluate(() =>
    previewContext.database.write((transaction) =>
      transaction.values('SELECT manual_transform FROM photo_alignments'),
    ),
  );
  expect(Math.abs(JSON.parse(storedTransform).rotation)).toBeGreaterThan(0.4);
});

test('dragging a corner crops the photo', async () => {
  await browser.relaunchApp(page, { scenario: 'photoDraft' });
  await pressButton(page, 'Review and save');
  await pressButton(page, 'Crop');
  const { width, height } = await getImage('Crop area').boundingBox();

  await performTouchGesture(getImage('Crop area'), {
    from: [width / 2, height / 2],
    to: [0, height / 2],
  });

  expect((await getImage('Crop area').boundingBox()).width / width).toBeCloseTo(0.5, 1);
});
