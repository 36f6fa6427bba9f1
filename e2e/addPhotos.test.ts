import sharp from 'sharp';

import { getSamplePhoto } from '../apps/mobile/dev/samplePhotos/getSamplePhoto';
import { choosePhotoFiles } from './support/choosePhotoFiles';
import { pressButton, waitForText } from './support/pageActions';
import { startPreviewBrowser } from './support/previewBrowser';

let browser;

beforeAll(async () => {
  browser = await startPreviewBrowser();
});

afterAll(() => browser.close());

async function createPhotoFile(image, dateTime, orientation = 1) {
  const exif = { IFD2: { DateTimeOriginal: dateTime }, IFD3: { GPSLatitudeRef: 'N' } };
  const buffer = await image.withExif(exif).withMetadata({ orientation }).jpeg().toBuffer();
  return { name: `${dateTime}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** The bytes of the image inside the button named `name`. */
async function readShownImage(page, name) {
  const uri = await page.getByRole('button', { name }).locator('img').getAttribute('src');
  const bytes = await page.evaluate(
    (uri) => Array.from(previewContext.disk.readFile(previewContext.disk.getPath(uri))),
    uri,
  );
  return sharp(Buffer.from(bytes));
}

test('after a fresh install, two imported photos are side by side with their dates', async () => {
  const page = await browser.openPage();
  await pressButton(page, 'I understand');
  await waitForText(page, 'No photos yet');

  for (const dateTime of ['2025:03:10 08:00:00', '2024:11:02 09:00:00']) {
    const file = await createPhotoFile(sharp(getSamplePhoto('front').bytes), dateTime);
    await choosePhotoFiles(page, [file]);
    await pressButton(page, 'Save photo');
  }

  await waitForText(page, '4 months earlier');
  const getBox = (name) => page.getByRole('button', { name }).boundingBox();
  const older = await getBox('Front photo, November 2, 2024');
  const newer = await getBox('Front photo, March 10, 2025');
  expect(older.y).toBe(newer.y);
  expect(older.x + older.width).toBeLessThan(newer.x);
});

test('a sideways photo with a GPS tag is stored upright, downsized and without EXIF', async () => {
  const page = await browser.openPage({ scenario: 'empty' });
  const sidewaysImage = sharp(getSamplePhoto('front').bytes).resize(4000, 3000);

  await choosePhotoFiles(page, [await createPhotoFile(sidewaysImage, '2025:03:10 08:00:00', 6)]);
  await pressButton(page, 'Save photo');

  const storedImage = await readShownImage(page, 'Front photo, March 10, 2025');
  const { format, width, height, exif } = await storedImage.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 2304, height: 3072 });
});
