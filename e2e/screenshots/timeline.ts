import type { Page } from 'playwright-core';

import { openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const openRecord = (page: Page): Promise<void> => openTab(page, 'Record');

/** A wide window shows the calendar without being asked. */
async function openCalendar(page: Page): Promise<void> {
  await openRecord(page);
  await waitForText(page, 'Learn');
  if (await page.getByRole('button', { name: 'Jump to a day' }).isVisible()) {
    await pressButton(page, 'Jump to a day');
  }
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'record', isMainState: true, scenario: 'timeline', arrange: openRecord },
  { name: 'empty', scenario: 'empty', arrange: openRecord },
  { name: 'busy-day', scenario: 'busyDay', arrange: openRecord },
  {
    name: 'empty-filter',
    scenario: 'busyDay',
    async arrange(page) {
      await openRecord(page);
      await pressButton(page, /^Care$/);
    },
  },
  {
    name: 'calendar',
    isMainState: true,
    scenario: 'timeline',
    async arrange(page) {
      await openCalendar(page);
      await pressButton(page, 'Previous month');
    },
  },
  {
    name: 'after-jump',
    scenario: 'tenYears',
    async arrange(page) {
      await openCalendar(page);
      await pressButton(page, /^2019$/);
      await pressButton(page, /2019: Photos/);
    },
  },
  {
    name: 'scrolled',
    scenario: 'timeline',
    async arrange(page) {
      await openRecord(page);
      await page.getByRole('heading', { name: 'Yesterday' }).hover();
      await page.mouse.wheel(0, 3200);
      await waitForText(page, 'December 2026');
    },
  },
];
