import { openTab, pressButton } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

export const screenshotCases: ScreenshotCase[] = [
  { name: 'first-run', isMainState: true },
  { name: 'recovery', isMainState: true, scenario: 'damagedDatabase' },
  {
    name: 'recovery-retried',
    scenario: 'damagedDatabase',
    arrange: (page) => pressButton(page, 'Retry'),
  },
  {
    name: 'recovery-delete-all',
    scenario: 'damagedDatabase',
    async arrange(page) {
      await pressButton(page, 'Delete All');
      await page.getByLabel('Type DELETE to confirm').fill('delete');
    },
  },
  {
    name: 'window-error',
    scenario: 'empty',
    async arrange(page) {
      await openTab(page, 'Record');
      await page.evaluate(() => {
        previewContext.deviceInfo.getLocale = () => {
          throw new Error('Locale unavailable');
        };
      });
      await pressButton(page, 'Jump to a day');
    },
  },
];
