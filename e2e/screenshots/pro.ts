import type { Page } from 'playwright-core';

import { openMoreEntry, openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const FULL_JOURNAL = 'pro,photos,spots,visitQuestions,careYear,costEstimate';

const openPro = (page: Page): Promise<void> => openMoreEntry(page, /^Pro\b/);

function pressOnPro(buttonName: string, expectedText: string): (page: Page) => Promise<void> {
  return async (page) => {
    await openPro(page);
    await pressButton(page, buttonName);
    await waitForText(page, expectedText);
  };
}

async function openReport(page: Page): Promise<void> {
  await openMoreEntry(page, 'Visit questions');
  await pressButton(page, 'Visit report');
}

async function shareReport(page: Page, behavior: 'fail' | 'hang'): Promise<void> {
  await openReport(page);
  await page.evaluate((value) => (previewContext.pdfRenderer.behavior = value), behavior);
  await pressButton(page, 'Share or print PDF');
  await waitForText(page, behavior === 'fail' ? 'Couldn’t make' : 'Making your report');
}

async function openCharts(page: Page): Promise<void> {
  await openTab(page, 'Record');
  await pressButton(page, 'Year of care');
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'offer', isMainState: true, scenario: 'empty', arrange: openPro },
  {
    name: 'offerTerms',
    scenario: 'empty',
    platform: 'android',
    async arrange(page) {
      await openPro(page);
      await page.getByRole('button', { name: 'Terms of use' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'loading', scenario: 'storeUnresponsive', arrange: openPro },
  { name: 'storeUnavailable', scenario: 'storeUnavailable', arrange: openPro },
  { name: 'offline', scenario: 'storeUnavailable,offline', arrange: openPro },
  { name: 'pending', scenario: 'purchasePending', arrange: pressOnPro('Buy', 'is pending') },
  { name: 'cancelled', scenario: 'purchaseCancelled', arrange: pressOnPro('Buy', 'canceled') },
  { name: 'failed', scenario: 'purchaseFailed', arrange: pressOnPro('Buy', 'didn’t go through') },
  { name: 'nothingToRestore', scenario: 'empty', arrange: pressOnPro('Restore', 'Nothing to') },
  {
    name: 'restoreFailed',
    scenario: 'storeUnavailable',
    arrange: pressOnPro('Restore', 'Couldn’t'),
  },
  { name: 'active', isMainState: true, scenario: 'pro', arrange: openPro },
  { name: 'ending', scenario: 'proEnding', arrange: openPro },
  { name: 'gracePeriod', scenario: 'proGracePeriod', arrange: openPro },
  { name: 'expired', scenario: 'proExpired', arrange: openPro },

  { name: 'reportPreview', scenario: 'visitQuestions', arrange: openReport },
  { name: 'reportEmpty', scenario: 'pro', arrange: openReport },
  { name: 'reportOptions', isMainState: true, scenario: FULL_JOURNAL, arrange: openReport },
  { name: 'reportReading', scenario: 'pro,pastReadings', arrange: openReport },
  {
    name: 'reportPhotoChooser',
    scenario: 'pro,photos',
    async arrange(page) {
      await openReport(page);
      await pressButton(page, 'Change Front photo');
    },
  },
  { name: 'reportRendering', scenario: FULL_JOURNAL, arrange: (page) => shareReport(page, 'hang') },
  { name: 'reportFailed', scenario: FULL_JOURNAL, arrange: (page) => shareReport(page, 'fail') },

  { name: 'chartsPreview', scenario: 'careStreak', arrange: openCharts },
  { name: 'chartsEmpty', scenario: 'pro', arrange: openCharts },
  { name: 'chartsYear', isMainState: true, scenario: 'pro,careYear', arrange: openCharts },
  {
    name: 'chartsBars',
    isMainState: true,
    scenario: 'pro,careYear',
    async arrange(page) {
      await openCharts(page);
      await page.getByRole('img', { name: 'Cleaned between teeth' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'chartsTwoMonths', scenario: 'pro,careStreak', arrange: openCharts },
  {
    name: 'chartsList',
    scenario: 'pro,careYear',
    async arrange(page) {
      await openCharts(page);
      await pressButton(page, 'Show days with care as a list');
    },
  },
];
