import { pressButton } from '../support/pageActions';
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
];
