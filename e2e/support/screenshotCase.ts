import type { Page } from 'playwright-core';

import type { PageOptions } from './previewBrowser';

/** One state of one screen. Each file in e2e/screenshots exports a `screenshotCases` array. */
export interface ScreenshotCase extends Pick<PageOptions, 'scenario' | 'time' | 'platform'> {
  name: string;
  /** Set on one case per screen, which is also captured on other sizes and with large text. */
  isMainState?: boolean;
  /** Captured on the tablet sizes alone. */
  isTabletOnly?: boolean;
  /** Brings the launched app to the state, as a user would. */
  arrange?(page: Page): Promise<void>;
}
