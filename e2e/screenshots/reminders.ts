import type { Page } from 'playwright-core';

import { openMoreEntry, pressButton } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function turnRemindersOn(page: Page, names: string[]): Promise<void> {
  await openMoreEntry(page, 'Settings');
  await pressButton(page, 'Reminders');
  for (const name of names) await page.getByRole('switch', { name }).click();
}

export const screenshotCases: ScreenshotCase[] = [
  {
    name: 'weekly',
    isMainState: true,
    scenario: 'empty',
    arrange: (page) => turnRemindersOn(page, ['Morning', 'Evening', 'Photo day']),
  },
  {
    name: 'monthly',
    scenario: 'empty',
    async arrange(page) {
      await turnRemindersOn(page, ['Photo day']);
      await page.getByRole('radio', { name: 'Monthly' }).click();
    },
  },
  {
    name: 'denied',
    scenario: 'notificationsDenied',
    arrange: (page) => turnRemindersOn(page, ['Morning']),
  },
  {
    name: 'permission-needed',
    scenario: 'remindersRestored',
    arrange: (page) => turnRemindersOn(page, []),
  },
  {
    name: 'weekday',
    scenario: 'empty',
    async arrange(page) {
      await turnRemindersOn(page, ['Photo day']);
      await pressButton(page, /^Day/);
    },
  },
];
