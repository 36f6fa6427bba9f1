import type { FileChooser, Page } from 'playwright-core';

import { pressButton } from './pageActions';

/** Opens the library from the current screen and picks `files` in the preview's file input. */
export async function choosePhotoFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}
