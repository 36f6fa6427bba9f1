import { advanceTimer, startSession, checkStep } from './support/careActions';
import { pressButton, waitForText } from './support/pageActions';
import { startPreviewBrowser } from './support/previewBrowser';

let browser;

beforeAll(async () => {
  browser = await startPreviewBrowser();
});

afterAll(() => browser.close());

test('a timed session, with a step checked afterwards, extends the streak', async () => {
  const page = await browser.openPage({ scenario: 'careStreak' });

  await startSession(page);
  await checkStep(page, 'Brush');
  await advanceTimer(page, 120);
  await pressButton(page, 'Finish');
  await waitForText(page, 'Forgot to tick a step?');
  await checkStep(page, 'Between teeth');
  await waitForText(page, 'Care completed');
  await pressButton(page, 'Done');

  expect(await page.getByRole('button', { name: 'Streak' }).textContent()).toBe('9 days');
});
