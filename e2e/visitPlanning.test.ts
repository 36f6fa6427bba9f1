import { openMoreEntry, pressButton, waitForText } from './support/pageActions';
import { startPreviewBrowser } from './support/previewBrowser';

let browser;

beforeAll(async () => {
  browser = await startPreviewBrowser();
});

afterAll(() => browser.close());

test('a typed question is dragged to the top and shared first', async () => {
  const page = await browser.openPage({ scenario: 'visitQuestions' });
  await openMoreEntry(page, 'Visit questions');
  await pressButton(page, 'Add question');
  await page.getByRole('textbox', { name: 'Question' }).fill('How long will a crown last?');
  await pressButton(page, 'Save');
  await waitForText(page, 'Question added');

  const dragHandles = page.getByTestId('drag-handle');
  await dragHandles.last().hover();
  const { x, y, width } = await dragHandles.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, { steps: 40 });
  await page.mouse.up();
  await waitForText(page, 'Question moved');
  await pressButton(page, 'Share as text');

  const [sharedText] = await page.evaluate(() => previewContext.shareSheet.sharedTexts);
  expect(sharedText).toContain('1. How long will a crown last?');
});
