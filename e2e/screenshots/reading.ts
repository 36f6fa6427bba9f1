import type { Page } from 'playwright-core';

import {
  deleteRowsElsewhere,
  pressButton,
  pressButtons,
  waitForText,
} from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

/** Starts a reading from You, and captures the screen once `expectedText` shows. */
function createCase(name: string, scenario: string, expectedText: string | RegExp): ScreenshotCase {
  return {
    name,
    scenario,
    async arrange(page) {
      await pressButton(page, 'Read this photo on-device');
      await waitForText(page, expectedText);
    },
  };
}

async function openPastReadings(page: Page): Promise<void> {
  await pressButton(page, /Front photo/);
  await page.getByText('Only a dentist can diagnose').scrollIntoViewIfNeeded();
}

export const screenshotCases: ScreenshotCase[] = [
  { ...createCase('saved', 'readingReady', 'Ask your dentist'), isMainState: true },
  createCase('model-missing', 'unreadPhoto', 'Get model'),
  {
    name: 'model-downloading',
    scenario: 'unreadPhoto,modelPaused,slowHub',
    async arrange(page) {
      await pressButton(page, 'Read this photo on-device');
      await pressButton(page, 'Resume');
    },
  },
  createCase('low-memory', 'unreadPhoto,lowMemory', 'Not enough memory'),
  createCase('loading', 'readingReady,visionModelPending', 'Step 1 of 2'),
  createCase('streaming', 'readingReady,systemModelPending', 'Lighting can change'),
  createCase('sore', 'readingReady,soreNoticed', 'Ask your dentist'),
  createCase('nothing-noticed', 'readingReady,nothingNoticed', 'A photo can miss problems'),
  createCase('filling-only', 'readingReady,fillingNoticed', 'A photo can miss problems'),
  createCase('no-description', 'readingReady,systemModelReassurance', 'No description'),
  createCase('not-mouth', 'readingReady,notMouth', 'No mouth found'),
  createCase('unclear', 'readingReady,unclearPhoto', 'Too unclear to read'),
  createCase('failed', 'readingReady,visionModelError', 'Retry'),
  createCase('refused', 'unreadPhoto,visionModelInstalled,systemModelRefusal', 'Retry'),
  { name: 'past-readings', scenario: 'pastReadings', arrange: openPastReadings },
  {
    name: 'process-killed',
    scenario: 'pastReadings',
    async arrange(page) {
      await openPastReadings(page);
      await pressButton(page, 'Didn’t finish');
    },
  },
  {
    name: 'options',
    scenario: 'readingReady',
    arrange: (page) => pressButtons(page, 'Read this photo on-device', 'Reading options'),
  },
  {
    name: 'photo-deleted',
    scenario: 'pastReadings',
    async arrange(page) {
      await openPastReadings(page);
      await deleteRowsElsewhere(page);
      await pressButton(page, 'Didn’t finish');
      await waitForText(page, 'This photo was deleted');
    },
  },
];
