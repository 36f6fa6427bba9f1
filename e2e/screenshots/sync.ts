import type { Page } from 'playwright-core';

import { openMoreEntry, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function openSyncSettings(page: Page): Promise<void> {
  await openMoreEntry(page, 'Settings');
  await scrollToText(page, 'Sync and privacy');
}

const pressInSettings =
  (name: RegExp) =>
  async (page: Page): Promise<void> => {
    await openSyncSettings(page);
    await pressButton(page, name);
  };

export const screenshotCases: ScreenshotCase[] = [
  { name: 'signedOut', isMainState: true, scenario: 'syncOff', arrange: openSyncSettings },
  { name: 'signedIn', scenario: 'signedIn', arrange: openSyncSettings },
  { name: 'offline', scenario: 'signedIn,offline', arrange: openSyncSettings },
  { name: 'accountDeleted', scenario: 'syncAccountDeleted', arrange: openSyncSettings },
  { name: 'unavailable', scenario: 'syncUnavailable', arrange: openSyncSettings },
  {
    name: 'serverDown',
    scenario: 'signedIn,syncServerDown',
    async arrange(page) {
      await openSyncSettings(page);
      await waitForText(page, 'Try again');
    },
  },
  { name: 'notLinked', scenario: 'syncServerDown', arrange: pressInSettings(/^Sign in with/) },
  { name: 'signInFailure', scenario: 'signInFailure', arrange: pressInSettings(/^Sign in with/) },
  { name: 'signOut', scenario: 'signedIn', arrange: pressInSettings(/^Sign out/) },
  {
    name: 'sentValues',
    isMainState: true,
    scenario: 'timeline,signedIn',
    arrange: pressInSettings(/^What sync sends/),
  },
  {
    name: 'sentValuesWithSyncOff',
    scenario: 'signedIn',
    async arrange(page) {
      await openSyncSettings(page);
      await page.getByRole('switch', { name: /^Sync/ }).click();
      await pressButton(page, /^What sync sends/);
    },
  },
  { name: 'nothingSent', scenario: 'syncOff', arrange: pressInSettings(/^What sync sends/) },
  { name: 'privacy', isMainState: true, scenario: 'empty', arrange: pressInSettings(/^Privacy/) },
  {
    name: 'privacyInternet',
    scenario: 'empty',
    async arrange(page) {
      await pressInSettings(/^Privacy/)(page);
      await scrollToText(page, 'Uses the internet');
    },
  },
  {
    name: 'continueOffer',
    isMainState: true,
    scenario: 'timeline,continueOffer',
    arrange: (page) => waitForText(page, 'Continue where you left off'),
  },
];
