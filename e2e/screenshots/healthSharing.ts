import type { Page } from 'playwright-core';

import { openMoreEntry } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function turnSharingOn(page: Page, names: string[]): Promise<void> {
  await openMoreEntry(page, 'Health sharing');
  for (const name of names) await page.getByRole('switch', { name }).click();
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'off', scenario: 'empty', arrange: (page) => turnSharingOn(page, []) },
  {
    name: 'on',
    isMainState: true,
    scenario: 'healthSharingOn',
    arrange: (page) => turnSharingOn(page, []),
  },
  {
    name: 'denied-and-no-entries',
    scenario: 'healthDenied',
    arrange: (page) => turnSharingOn(page, ['Brushing', 'Dietary sugar']),
  },
  {
    name: 'android-denied',
    scenario: 'healthDenied',
    platform: 'android',
    arrange: (page) => turnSharingOn(page, ['Dietary sugar']),
  },
  {
    name: 'unavailable',
    scenario: 'healthUnavailable',
    platform: 'android',
    arrange: (page) => turnSharingOn(page, ['Dietary sugar']),
  },
  {
    name: 'sugar-read-failed',
    scenario: 'healthSharingOn,sugarReadFailure',
    arrange: (page) => turnSharingOn(page, []),
  },
];
