import { findLayoutDefects } from './support/findLayoutDefects';
import { startPreviewBrowser } from './support/previewBrowser';

let browser;
let page;

beforeAll(async () => {
  browser = await startPreviewBrowser();
  page = await browser.openPage();
  await page.goto('about:blank');
});
afterAll(() => browser.close());

const WIDE_TEXT = '<div dir="auto" style="width: 500px">Floss</div>';

test.each([
  ['Target is under 44 pt', '<div role="button" style="width: 43px; height: 44px">Go</div>'],
  ['Content overflows the window', WIDE_TEXT],
  ['Word breaks', '<div dir="auto" style="width: 30px; overflow-wrap: anywhere">Yesterday</div>'],
])('it reports "%s"', async (expectedDefect, html) => {
  await page.setContent(html);

  expect(await findLayoutDefects(page)).toEqual([expect.stringContaining(expectedDefect)]);
});

test('content may extend past the window inside a horizontal scroller', async () => {
  await page.setContent(`<div style="overflow-x: auto">${WIDE_TEXT}</div>`);

  expect(await findLayoutDefects(page)).toEqual([]);
});

test('a vertical scroller does not excuse content past the window', async () => {
  await page.setContent(`<div style="overflow: hidden auto">${WIDE_TEXT}</div>`);

  expect(await findLayoutDefects(page)).toHaveLength(1);
});
