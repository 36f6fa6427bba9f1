import type { Page } from 'playwright-core';

import type { TabName } from '../../apps/mobile/src/domain/settings/settings';

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses the topmost visible button whose label contains `name`. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

export async function openMoreEntry(page: Page, name: string | RegExp): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, name);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Stands in for another window. The app sees the deletion at its next query. */
export async function deleteRowsElsewhere(page: Page): Promise<void> {
  await page.evaluate(() => previewContext.database.deleteAllRows());
}
