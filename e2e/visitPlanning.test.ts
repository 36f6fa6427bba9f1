import { openMoreEntry, pressButton, waitForText } from './support/pageActions';
import { startPreviewBrowser } from './support/previewBrowser';

const NEW_QUESTION = 'How long will a crown last?';
const FIRST_QUESTION = 'Are my gums inflamed';

let browser;

beforeAll(async () => {
  browser = await startPreviewBrowser();
});

afterAll(() => browser.close());

/** Rows are positioned by transforms, so their DOM order does not show the order on screen. */
async function waitUntilAbove(page, upperText, lowerText) {
  const elements = await Promise.all(
    [upperText, lowerText].map((text) => page.getByText(text).elementHandle()),
  );
  await page.waitForFunction(
    ([upper, lower]) => upper.getBoundingClientRect().bottom < lower.getBoundingClientRect().top,
    elements,
  );
}

test('a typed question is dragged to the top, shared first and moved back by Undo', async () => {
  const page = await browser.openPage({ scenario: 'visitQuestions' });
  await openMoreEntry(page, 'Visit questions');
  await pressButton(page, 'Add question');
  await page.getByRole('textbox', { name: 'Question' }).fill(NEW_QUESTION);
  await pressButton(page, 'Save');
  await waitForText(page, 'Question added');

  const dragHandles = page.getByTestId('drag-handle');
  await dragHandles.last().hover();
  const { x, y, width } = await dragHandles.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, { steps: 40 });
  await waitUntilAbove(page, NEW_QUESTION, FIRST_QUESTION);
  await page.mouse.up();
  await waitForText(page, 'Question moved');
  await pressButton(page, 'Share as text');

  const [sharedText] = await page.evaluate(() => previewContext.shareSheet.sharedTexts);
  expect(sharedText).toContain(`1. ${NEW_QUESTION}`);

  await pressButton(page, 'Undo last change');
  await waitUntilAbove(page, FIRST_QUESTION, NEW_QUESTION);
});
