import type { Page } from 'playwright-core';

import { openMoreEntry, openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function typeQuestion(page: Page, question: string): Promise<void> {
  await openTab(page, 'Ask');
  await page.getByLabel('Your question').fill(question);
}

/** Sends `question`, and captures the screen once `expectedText` shows. */
function createCase(
  name: string,
  scenario: string,
  expectedText: string,
  question = 'Why do my gums bleed when I floss?',
): ScreenshotCase {
  return {
    name,
    scenario,
    async arrange(page) {
      await typeQuestion(page, question);
      await pressButton(page, 'Send');
      await waitForText(page, expectedText);
    },
  };
}

async function openAskSettings(page: Page): Promise<void> {
  await openMoreEntry(page, 'Settings');
  await page.getByText('On-device answers').scrollIntoViewIfNeeded();
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'empty', scenario: 'ask', arrange: (page) => openTab(page, 'Ask') },
  {
    name: 'history',
    isMainState: true,
    scenario: 'askHistory',
    arrange: (page) => openTab(page, 'Ask'),
  },
  {
    name: 'stopped-and-failed',
    scenario: 'askHistory',
    async arrange(page) {
      await openTab(page, 'Ask');
      await page
        .getByRole('button', { name: 'Delete question: Is whitening safe?' })
        .scrollIntoViewIfNeeded();
    },
  },
  createCase('streaming', 'ask,systemModelPending', 'book a dentist'),
  createCase('urgent', 'ask', 'Sample text', 'My face is swollen and it is hard to swallow'),
  createCase('refused', 'ask,systemModelRefusal', 'didn’t answer'),
  createCase('no-answer', 'ask,systemModelReassurance', 'No answer could be written'),
  {
    name: 'too-long',
    scenario: 'ask',
    arrange: (page) => typeQuestion(page, 'Why do gums bleed? '.repeat(54)),
  },
  { name: 'settings', scenario: 'askHistory', arrange: openAskSettings },
  { name: 'settings-android', scenario: 'empty', platform: 'android', arrange: openAskSettings },
  { name: 'settings-unavailable', scenario: 'systemModelUnavailable', arrange: openAskSettings },
];
