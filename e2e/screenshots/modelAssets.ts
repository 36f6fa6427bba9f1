import type { Page } from 'playwright-core';

import { openMoreEntry, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

function openModels(page: Page): Promise<void> {
  return openMoreEntry(page, 'Models');
}

/** Opens Models, presses each button in turn and waits for `expectedText`. */
function arrangeModels(
  buttonNames: string[],
  expectedText: string | RegExp,
): (page: Page) => Promise<void> {
  return async (page) => {
    await openModels(page);
    for (const name of buttonNames) await pressButton(page, name);
    await waitForText(page, expectedText);
  };
}

const DOWNLOAD = 'Download, Vision model';
const RESUME = 'Resume, Vision model';

export const screenshotCases: ScreenshotCase[] = [
  { name: 'not-downloaded', scenario: 'empty', arrange: openModels },
  {
    name: 'downloading',
    isMainState: true,
    scenario: 'modelPaused,slowHub',
    arrange: arrangeModels([RESUME, 'Download, Text model'], /min left/),
  },
  { name: 'paused', scenario: 'modelPaused', arrange: openModels },
  {
    name: 'cancel',
    scenario: 'modelPaused',
    arrange: arrangeModels(['Cancel, Vision model'], 'Keep it'),
  },
  {
    name: 'cellular',
    scenario: 'modelPaused,cellular',
    arrange: arrangeModels([RESUME], 'Use cellular'),
  },
  {
    name: 'offline',
    scenario: 'modelPaused,offline',
    arrange: arrangeModels([RESUME], /back online/),
  },
  {
    name: 'verifying',
    scenario: 'empty',
    async arrange(page) {
      await page.evaluate(() => {
        previewContext.modelHub.bytesPerSecond = Infinity;
        previewContext.modelFiles.hashDurationMs = 60_000;
      });
      await arrangeModels([DOWNLOAD], 'Checking the download')(page);
    },
  },
  { name: 'ready', scenario: 'modelsInstalled', arrange: openModels },
  {
    name: 'hub-error',
    scenario: 'modelPaused,hubError',
    arrange: arrangeModels([RESUME], 'Retry'),
  },
  { name: 'no-storage', scenario: 'diskFull', arrange: arrangeModels([DOWNLOAD], 'Retry') },
  {
    name: 'low-memory',
    scenario: 'empty',
    async arrange(page) {
      await page.evaluate(() => {
        previewContext.deviceInfo.totalMemoryBytes = 4e9;
      });
      await openModels(page);
    },
  },
  {
    name: 'more-row',
    scenario: 'modelPaused,slowHub',
    arrange: arrangeModels([RESUME, 'Back'], /^Downloading ·/),
  },
];
