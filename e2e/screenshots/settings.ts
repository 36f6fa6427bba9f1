import type { Page } from 'playwright-core';

import { openMoreEntry, openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const openSettings = (page: Page): Promise<void> => openMoreEntry(page, 'Settings');

async function openDeleteAll(page: Page): Promise<void> {
  await openSettings(page);
  await pressButton(page, 'Delete All');
}

async function confirmDeleteAll(page: Page, outcome: 'pending' | 'failure'): Promise<void> {
  await page.evaluate((isPending) => {
    previewContext.cacheCleaner.clearCaches = () =>
      isPending ? new Promise(() => undefined) : Promise.reject(new Error('Injected fault'));
  }, outcome === 'pending');
  await openDeleteAll(page);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete All');
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'more', isMainState: true, scenario: 'empty', arrange: (page) => openTab(page, 'More') },
  { name: 'settings', isMainState: true, scenario: 'empty', arrange: openSettings },
  {
    name: 'lockNeedsPasscode',
    scenario: 'empty',
    async arrange(page) {
      await page.evaluate(() => (previewContext.authenticator.result = 'noPasscode'));
      await openSettings(page);
      await page.getByRole('switch', { name: 'App lock' }).click();
    },
  },
  { name: 'locked', isMainState: true, scenario: 'locked' },
  {
    name: 'lockTurnedOff',
    scenario: 'locked',
    async arrange(page) {
      await page.evaluate(() => (previewContext.authenticator.result = 'noPasscode'));
      await pressButton(page, 'Unlock');
      await waitForText(page, 'App lock is off');
    },
  },
  { name: 'deleteAll', isMainState: true, scenario: 'empty', arrange: openDeleteAll },
  { name: 'deleting', scenario: 'empty', arrange: (page) => confirmDeleteAll(page, 'pending') },
  {
    name: 'deletionFailed',
    scenario: 'empty',
    arrange: (page) => confirmDeleteAll(page, 'failure'),
  },
];
