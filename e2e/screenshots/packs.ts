import type { Page } from 'playwright-core';

import { openMoreEntry, openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function openLearn(page: Page, query = ''): Promise<void> {
  await openTab(page, 'Record');
  await pressButton(page, 'Learn');
  if (query) await page.getByLabel('Search topics').fill(query);
}

async function openPack(page: Page, title: string, visibleText?: string): Promise<void> {
  await openLearn(page);
  await pressButton(page, title);
  await waitForText(page, 'min read');
  if (visibleText)
    await page
      .getByText(visibleText)
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'learn', isMainState: true, scenario: 'empty', arrange: (page) => openLearn(page) },
  { name: 'search', scenario: 'empty', arrange: (page) => openLearn(page, 'cavaty') },
  { name: 'searchUrgent', scenario: 'empty', arrange: (page) => openLearn(page, 'swollen face') },
  { name: 'searchEmpty', scenario: 'empty', arrange: (page) => openLearn(page, 'veneers') },
  {
    name: 'pack',
    isMainState: true,
    scenario: 'empty',
    arrange: (page) => openPack(page, 'Cleaning between teeth'),
  },
  {
    name: 'packLibrary',
    scenario: 'empty',
    arrange: (page) => openPack(page, 'Mouth ulcers', 'More from a health library'),
  },
  {
    name: 'packOffline',
    scenario: 'empty,offline',
    arrange: (page) => openPack(page, 'Mouth ulcers', 'You’re offline'),
  },
  {
    name: 'urgentHelp',
    isMainState: true,
    scenario: 'empty',
    arrange: (page) => openMoreEntry(page, 'When to get urgent help'),
  },
];
