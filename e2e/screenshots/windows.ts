import { openMoreEntry, pressButton } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

export const screenshotCases: ScreenshotCase[] = [
  {
    name: 'twoWindows',
    isTabletOnly: true,
    scenario: 'photos,twoWindows',
    arrange: (page) => page.getByRole('tab', { name: 'Record' }).last().click(),
  },
  {
    name: 'detailNarrowed',
    isTabletOnly: true,
    scenario: 'photos',
    async arrange(page) {
      await openMoreEntry(page, 'Visit questions');
      await pressButton(page, 'Add question');
      await page.getByLabel('Question', { exact: true }).fill('Typed before the window narrowed');
      await page.evaluate(() => {
        previewContext.windowManager.supportsMultipleWindows = true;
        return previewContext.windowManager.openWindow();
      });
    },
  },
];
