import type { Page } from 'playwright-core';

import { advanceTimer, startSession, checkStep } from '../support/careActions';
import {
  deleteRowsElsewhere,
  openMoreEntry,
  openTab,
  pressButton,
  waitForText,
} from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const CELEBRATION_DURATION_MS = 800;

async function runTimer(page: Page, durationSec: number, steps: string[]): Promise<void> {
  await startSession(page);
  for (const step of steps) await checkStep(page, step);
  await advanceTimer(page, durationSec);
}

async function finishSession(page: Page, durationSec: number, steps: string[]): Promise<void> {
  await runTimer(page, durationSec, steps);
  await pressButton(page, 'Finish');
  await page.waitForTimeout(CELEBRATION_DURATION_MS);
}

async function openHistory(page: Page): Promise<void> {
  await openTab(page, 'Do');
  await pressButton(page, 'See list');
}

async function openEditor(page: Page): Promise<void> {
  await openHistory(page);
  await page.getByRole('button', { name: 'Care completed' }).first().click();
}

export const screenshotCases: ScreenshotCase[] = [
  { name: 'first-session', scenario: 'empty', arrange: (page) => openTab(page, 'Do') },
  {
    name: 'running',
    isMainState: true,
    scenario: 'careStreak',
    arrange: (page) => runTimer(page, 42, ['Brush']),
  },
  {
    name: 'overtime',
    scenario: 'careStreak',
    async arrange(page) {
      await openTab(page, 'Do');
      await pressButton(page, 'Mute cues');
      await page.getByRole('switch', { name: 'Optional rinse' }).click();
      await runTimer(page, 131, ['Brush', 'Between teeth']);
    },
  },
  {
    name: 'paused',
    scenario: 'careStreak,careInterrupted',
    arrange: (page) => openTab(page, 'Do'),
  },
  {
    name: 'auto-paused',
    scenario: 'careStreak',
    arrange: (page) => runTimer(page, 300, ['Brush']),
  },
  {
    name: 'expired',
    scenario: 'careStreak,careInterrupted',
    async arrange(page) {
      await page.getByRole('tab', { name: 'Do' }).waitFor();
      await page.evaluate(() => previewContext.clock.advanceByMs(30 * 60_000));
      await openTab(page, 'Do');
    },
  },
  {
    name: 'no-step-checked',
    scenario: 'careStreak',
    arrange: (page) => finishSession(page, 120, []),
  },
  {
    name: 'too-short',
    scenario: 'empty',
    async arrange(page) {
      await startSession(page);
      await pressButton(page, 'Finish');
    },
  },
  {
    name: 'completed',
    isMainState: true,
    scenario: 'careStreak,healthSharingOn',
    arrange: (page) => finishSession(page, 123, ['Brush', 'Between teeth']),
  },
  {
    name: 'partial',
    scenario: 'careStreak',
    arrange: (page) => finishSession(page, 100, ['Brush']),
  },
  {
    name: 'ten-year-streak',
    scenario: 'careTenYears',
    arrange: (page) => finishSession(page, 123, ['Brush', 'Between teeth']),
  },
  {
    name: 'save-failed',
    scenario: 'careInterrupted',
    async arrange(page) {
      await openTab(page, 'Do');
      await page.evaluate(() => {
        previewContext.databaseDriver.onStatement = (sql) => {
          if (sql.startsWith('insert')) throw new Error('database or disk is full');
        };
      });
      await pressButton(page, 'Finish');
    },
  },
  { name: 'history', isMainState: true, scenario: 'careStreak', arrange: openHistory },
  { name: 'history-empty', scenario: 'empty', arrange: openHistory },
  { name: 'edit', isMainState: true, scenario: 'careStreak', arrange: openEditor },
  {
    name: 'delete',
    scenario: 'careStreak',
    async arrange(page) {
      await openEditor(page);
      await pressButton(page, 'Delete session');
    },
  },
  {
    name: 'add-error',
    scenario: 'empty',
    async arrange(page) {
      await openHistory(page);
      await pressButton(page, 'Add a session: Yesterday');
      await checkStep(page, 'Brush');
      await checkStep(page, 'Between teeth');
      await pressButton(page, 'Save');
      await waitForText(page, 'Tick at least one step.');
    },
  },
  {
    name: 'day-end',
    scenario: 'empty',
    async arrange(page) {
      await openMoreEntry(page, 'Settings');
      await pressButton(page, 'My day ends at');
    },
  },
  {
    name: 'deleted-in-other-window',
    scenario: 'careStreak',
    async arrange(page) {
      await openHistory(page);
      await waitForText(page, 'Best streak');
      await deleteRowsElsewhere(page);
      await pressButton(page, 'Care completed');
      await waitForText(page, 'Session deleted');
    },
  },
];
