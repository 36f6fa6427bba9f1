import type { Page } from 'playwright-core';

import { openTab } from './pageActions';

export async function startSession(page: Page): Promise<void> {
  await openTab(page, 'Do');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
}

export async function checkStep(page: Page, name: string): Promise<void> {
  await page.getByRole('checkbox', { name }).last().click();
}

/** Moves the clock under a running timer, and waits for the tick that shows the new time. */
export async function advanceTimer(page: Page, durationSec: number): Promise<void> {
  await page.evaluate(
    (durationMs) => previewContext.clock.advanceByMs(durationMs),
    durationSec * 1000,
  );
  const staleLabel = await page.getByRole('timer').getAttribute('aria-label');
  await page.getByRole('timer', { name: staleLabel ?? '' }).waitFor({ state: 'detached' });
}
