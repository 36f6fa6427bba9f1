import type { Page } from 'playwright-core';

import { openMoreEntry, openTab, pressButton, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const SAVE = 'Save a backup';
const SEND = 'Send to another app';
const CHOOSE_FILE = 'Restore a backup';
const CONFIRM_RESTORE = /^Restore$/;

/** Runs `configureFakes` in the page, opens Backup, presses each button and waits for the text. */
function arrangeBackup(
  buttonNames: (string | RegExp)[],
  expectedText: string,
  configureFakes?: () => void,
): (page: Page) => Promise<void> {
  return async (page) => {
    if (configureFakes) await page.evaluate(configureFakes);
    await openMoreEntry(page, 'Backup');
    for (const name of buttonNames) await pressButton(page, name);
    await waitForText(page, expectedText);
  };
}

function stallArchiver(): void {
  previewContext.archiver.isStalled = true;
}

export const screenshotCases: ScreenshotCase[] = [
  {
    name: 'overview',
    isMainState: true,
    scenario: 'backedUp',
    arrange: arrangeBackup([], 'About backups'),
  },
  {
    name: 'never-saved',
    scenario: 'photos',
    platform: 'android',
    arrange: arrangeBackup([], 'No backup yet'),
  },
  { name: 'empty', scenario: 'newPhone', arrange: arrangeBackup([], 'Bring your journal back') },
  { name: 'progress', scenario: 'backedUp', arrange: arrangeBackup([SAVE], '60%', stallArchiver) },
  { name: 'saved', scenario: 'backedUp', arrange: arrangeBackup([SAVE], 'Backup saved') },
  {
    name: 'saved-with-missing-photo',
    scenario: 'missingPhoto',
    arrange: arrangeBackup([SAVE], 'Backup saved'),
  },
  { name: 'ready-to-send', scenario: 'backedUp', arrange: arrangeBackup([SEND], 'Send backup') },
  {
    name: 'sent',
    scenario: 'backedUp',
    arrange: arrangeBackup([SEND, 'Send backup'], 'Did it arrive?'),
  },
  {
    name: 'no-storage',
    scenario: 'backedUp,diskFull',
    arrange: arrangeBackup([SAVE], 'Not enough storage'),
  },
  {
    name: 'destination-failed',
    scenario: 'backedUp',
    arrange: arrangeBackup([SAVE], 'read-only', () => {
      previewContext.documentPicker.saveError = new Error('EROFS');
    }),
  },
  {
    name: 'checking',
    scenario: 'newPhone',
    arrange: arrangeBackup([CHOOSE_FILE], '50%', stallArchiver),
  },
  {
    name: 'review',
    isMainState: true,
    scenario: 'newPhone',
    arrange: arrangeBackup([CHOOSE_FILE], 'will return'),
  },
  {
    name: 'review-merge',
    scenario: 'backedUp',
    arrange: arrangeBackup([CHOOSE_FILE], 'will return'),
  },
  {
    name: 'nothing-new',
    scenario: 'backupOverdue',
    arrange: arrangeBackup([CHOOSE_FILE], 'Nothing new to restore'),
  },
  {
    name: 'restored',
    scenario: 'incompleteBackup',
    arrange: arrangeBackup([CHOOSE_FILE, CONFIRM_RESTORE], '24 of 25 photos restored'),
  },
  {
    name: 'truncated',
    scenario: 'newPhone',
    arrange: arrangeBackup([CHOOSE_FILE], 'This file is incomplete', () => {
      for (const file of previewContext.documentPicker.files)
        file.bytes = file.bytes.slice(0, 9999);
    }),
  },
  { name: 'more-row', scenario: 'backedUp', arrange: (page) => openTab(page, 'More') },
  {
    name: 'reminder',
    scenario: 'backupOverdue',
    arrange: (page) => page.getByText('not in a backup yet').scrollIntoViewIfNeeded(),
  },
];
