// Usage: npm run screenshots -- [feature[/case] ...] [--variants light,dark] [--skip-export]
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import exportPreview from './support/exportPreview';
import { findLayoutDefects } from './support/findLayoutDefects';
import { startPreviewBrowser, type PreviewBrowser } from './support/previewBrowser';
import type { ScreenshotCase } from './support/screenshotCase';
import {
  LARGE_TEXT_STYLE,
  SCREENSHOT_VARIANTS,
  type ScreenshotVariant,
} from './support/screenshotVariants';
import { writeContactSheets, type Screenshot } from './support/writeContactSheets';

const CASES_DIRECTORY = path.resolve('e2e/screenshots');
const OUTPUT_DIRECTORY = path.resolve('output/screenshots');
const ACTION_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 500;

function isCapturedIn(variant: ScreenshotVariant, screenshotCase: ScreenshotCase): boolean {
  if (screenshotCase.isTabletOnly) return variant.isTablet === true;
  return !variant.isMainStateOnly || screenshotCase.isMainState === true;
}

/** A failed case is reported and still captured, since the picture usually shows the cause. */
async function captureCase(
  page: Page,
  screenshotCase: ScreenshotCase,
  variant: ScreenshotVariant,
  filePath: string,
): Promise<void> {
  const errors: unknown[] = [];
  try {
    if (variant.hasLargeText) await page.addStyleTag({ content: LARGE_TEXT_STYLE });
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    await screenshotCase.arrange?.(page);
  } catch (error) {
    errors.push(error);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: filePath });
  errors.push(...(await findLayoutDefects(page)));
  errors.push(...(await page.pageErrors({ filter: 'since-navigation' })));

  if (errors.length > 0) {
    console.error(`Screenshot case failed: path=${filePath}\n${errors.map(String).join('\n')}`);
    process.exitCode = 1;
  }
}

async function captureFeature(
  browser: PreviewBrowser,
  feature: string,
  cases: ScreenshotCase[],
  variant: ScreenshotVariant,
): Promise<void> {
  const screenshots: Screenshot[] = [];
  let page: Page | undefined;
  for (const screenshotCase of cases) {
    if (!isCapturedIn(variant, screenshotCase)) continue;
    const { name } = screenshotCase;
    const filePath = path.join(OUTPUT_DIRECTORY, feature, `${name}.${variant.name}.png`);
    const options = { ...screenshotCase, ...variant };
    if (page) await browser.relaunchApp(page, options);
    page ??= await browser.openPage(options);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await captureCase(page, screenshotCase, variant, filePath);
    screenshots.push({ name, filePath });
  }
  await page?.context().close();

  const pathPrefix = path.join(OUTPUT_DIRECTORY, 'sheets', `${feature}-${variant.name}`);
  for (const sheetPath of await writeContactSheets(screenshots, variant.device, pathPrefix)) {
    console.log(sheetPath);
  }
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string' }, 'skip-export': { type: 'boolean' } },
  });
  const variants = SCREENSHOT_VARIANTS.filter(
    ({ name }) => values.variants?.split(',').includes(name) ?? true,
  );
  const isSelected = (casePath: string): boolean =>
    filters.length === 0 || filters.some((filter) => casePath.startsWith(filter));

  if (!values['skip-export']) exportPreview();
  mkdirSync(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
  const browser = await startPreviewBrowser();
  try {
    for (const fileName of readdirSync(CASES_DIRECTORY)) {
      const feature = path.parse(fileName).name;
      const { screenshotCases } = (await import(path.join(CASES_DIRECTORY, fileName))) as {
        screenshotCases: ScreenshotCase[];
      };
      const cases = screenshotCases.filter(({ name }) => isSelected(`${feature}/${name}`));
      await Promise.all(
        variants.map((variant) => captureFeature(browser, feature, cases, variant)),
      );
    }
  } finally {
    await browser.close();
  }
}

void takeScreenshots();
