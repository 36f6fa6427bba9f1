import type { Page } from 'playwright-core';

import { deleteRowsElsewhere, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function openCompare(page: Page, expectedStatus = 'Lined up'): Promise<void> {
  await pressButton(page, /^Compare$/);
  await waitForText(page, expectedStatus);
}

async function openMode(page: Page, name: string): Promise<void> {
  await openCompare(page);
  await page.getByRole('radio', { name }).click();
}

async function openFromCompare(page: Page, buttonName: string, status?: string): Promise<void> {
  await openCompare(page, status);
  await pressButton(page, buttonName);
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'slider', isMainState: true, scenario: 'comparison', arrange: openCompare },
  { name: 'sideBySide', scenario: 'comparison', arrange: (page) => openMode(page, 'Side by side') },
  {
    name: 'sideBySideZoomed',
    scenario: 'comparison',
    async arrange(page) {
      await openMode(page, 'Side by side');
      await page.getByRole('img', { name: 'Older photo' }).dblclick({ delay: 40 });
    },
  },
  {
    name: 'fadeWithLightingNote',
    scenario: 'comparison',
    async arrange(page) {
      await openMode(page, 'Fade');
      await pressButton(page, 'Front photo, December 1,');
      await waitForText(page, 'The lighting differs');
    },
  },
  { name: 'longHistory', scenario: 'comparisonLongHistory', arrange: openCompare },
  {
    name: 'suggestion',
    scenario: 'comparisonSuggested',
    arrange: (page) => openCompare(page, 'Line these up?'),
  },
  {
    name: 'missingFile',
    scenario: 'comparisonMissingFile',
    arrange: (page) => openCompare(page, 'As taken'),
  },
  {
    name: 'analysisFailed',
    scenario: 'comparison,diskFull',
    arrange: (page) => openCompare(page, 'These couldn’t be lined up'),
  },
  {
    name: 'deletedPhoto',
    scenario: 'comparison',
    async arrange(page) {
      await openCompare(page);
      await deleteRowsElsewhere(page);
      await pressButton(page, 'Front photo, December 1,');
      await waitForText(page, 'A photo was deleted');
    },
  },
  {
    name: 'adjust',
    isMainState: true,
    scenario: 'comparisonSuggested',
    arrange: (page) => openFromCompare(page, 'Line these up?', 'As taken'),
  },
  {
    name: 'share',
    isMainState: true,
    scenario: 'comparison',
    arrange: (page) => openFromCompare(page, 'Share both photos'),
  },
  {
    name: 'timeLapseOffer',
    scenario: 'comparison',
    arrange: (page) => openFromCompare(page, 'Time-lapse'),
  },
  {
    name: 'timeLapseTooFewPhotos',
    scenario: 'comparison,pro',
    async arrange(page) {
      await openCompare(page);
      await deleteRowsElsewhere(page);
      await pressButton(page, 'Time-lapse');
      await waitForText(page, 'Not enough photos yet');
    },
  },
  {
    name: 'timeLapsePreparing',
    scenario: 'comparisonLongHistory,pro',
    arrange: (page) => openFromCompare(page, 'Time-lapse'),
  },
  {
    name: 'timeLapse',
    isMainState: true,
    scenario: 'comparison,pro',
    async arrange(page) {
      await openFromCompare(page, 'Time-lapse');
      await pressButton(page, 'Pause');
      await pressButton(page, 'Next photo');
    },
  },
  {
    name: 'timeLapseNotLinedUp',
    scenario: 'comparisonSuggested,pro',
    async arrange(page) {
      await openFromCompare(page, 'Time-lapse', 'As taken');
      await waitForText(page, 'Photo 2 of 2');
    },
  },
];
