import type { Page } from 'playwright-core';

import { openTab, pressButton, pressButtons, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const DUE_SORE = 'Sore on left cheek';
const NEW_SORE = 'Sore on right side of tongue';

/** Presses each button in turn. */
async function scrollToButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().scrollIntoViewIfNeeded();
}

export const screenshotCases: ScreenshotCase[] = [
  {
    name: 'you',
    scenario: 'photos,spots',
    arrange: (page) => scrollToButton(page, 'Past spots'),
  },
  {
    name: 'you-empty',
    scenario: 'empty',
    arrange: (page) => scrollToButton(page, 'Watch a new spot'),
  },
  { name: 'you-without-photos', scenario: 'worseningSpot' },
  {
    name: 'new',
    isMainState: true,
    scenario: 'empty',
    arrange: (page) => pressButtons(page, 'Watch a new spot'),
  },
  {
    name: 'new-filled',
    scenario: 'empty',
    async arrange(page) {
      await pressButton(page, 'Watch a new spot');
      await page.getByRole('radio', { name: 'Sore' }).click();
      await page.getByRole('img', { name: 'Mouth map' }).click({ position: { x: 70, y: 233 } });
      await waitForText(page, 'Lower left gum');
    },
  },
  {
    name: 'new-incomplete',
    scenario: 'empty',
    arrange: (page) => pressButtons(page, 'Watch a new spot', 'Start watching'),
  },
  {
    name: 'location-list',
    scenario: 'spots',
    arrange: (page) => pressButtons(page, DUE_SORE, 'Edit spot', /^Left cheek/),
  },
  {
    name: 'see-dentist',
    isMainState: true,
    scenario: 'spots',
    arrange: (page) => pressButtons(page, DUE_SORE),
  },
  {
    name: 'history',
    scenario: 'spots',
    async arrange(page) {
      await pressButton(page, DUE_SORE);
      await scrollToButton(page, 'Delete spot');
    },
  },
  { name: 'watching', scenario: 'spots', arrange: (page) => pressButtons(page, NEW_SORE) },
  {
    name: 'notifications-denied',
    scenario: 'spots',
    async arrange(page) {
      await pressButton(page, NEW_SORE);
      await page.evaluate(() => {
        previewContext.localNotifications.promptResult = 'denied';
      });
      await page.getByRole('switch', { name: 'Remind me' }).click();
      await waitForText(page, 'Notifications are off');
    },
  },
  {
    name: 'urgent-note',
    scenario: 'worseningSpot',
    arrange: (page) => pressButtons(page, 'Patch on'),
  },
  {
    name: 'check-in',
    isMainState: true,
    scenario: 'spots',
    async arrange(page) {
      await pressButtons(page, NEW_SORE, /^Check in$/);
      await page.getByRole('radio', { name: 'Better' }).click();
    },
  },
  {
    name: 'camera',
    scenario: 'spots',
    arrange: (page) => pressButtons(page, DUE_SORE, 'Add photo'),
  },
  {
    name: 'confirm-photo',
    scenario: 'spots',
    async arrange(page) {
      await pressButtons(page, DUE_SORE, 'Add photo', 'Take photo');
      await waitForText(page, 'Save photo');
    },
  },
  {
    name: 'compare',
    scenario: 'spots',
    arrange: (page) => pressButtons(page, DUE_SORE, 'Compare'),
  },
  {
    name: 'close',
    isMainState: true,
    scenario: 'spots',
    arrange: (page) => pressButtons(page, NEW_SORE, 'It has healed'),
  },
  {
    name: 'past',
    isMainState: true,
    scenario: 'spots',
    arrange: (page) => pressButtons(page, 'Past spots'),
  },
  {
    name: 'healed',
    scenario: 'spots',
    arrange: (page) => pressButtons(page, 'Past spots', 'Sore on lower lip'),
  },
  {
    name: 'past-empty',
    scenario: 'spots',
    arrange: (page) =>
      pressButtons(
        page,
        'Past spots',
        'Sore on lower lip',
        'Reopen',
        'Back',
        'Lump on',
        'Reopen',
        'Back',
      ),
  },
  {
    name: 'past-long',
    scenario: 'tenYearsOfSpots',
    arrange: (page) => pressButtons(page, 'Past spots'),
  },
  {
    name: 'reading-offer',
    scenario: 'readingReady,soreNoticed',
    async arrange(page) {
      await pressButton(page, 'Read this photo on-device');
      await scrollToButton(page, 'Watch this spot');
    },
  },
  { name: 'record', scenario: 'spots', arrange: (page) => openTab(page, 'Record') },
];
