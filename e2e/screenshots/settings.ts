import { openMoreEntry, openTab } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

export const screenshotCases: ScreenshotCase[] = [
  { name: 'more', isMainState: true, scenario: 'empty', arrange: (page) => openTab(page, 'More') },
  {
    name: 'settings',
    isMainState: true,
    scenario: 'empty',
    arrange: (page) => openMoreEntry(page, 'Settings'),
  },
];
