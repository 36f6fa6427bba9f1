import type { Page } from 'playwright-core';

import { layout } from '../../apps/mobile/src/ui/tokens';

const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'] as const;
/** React Native Web sets `dir` on each outermost text element. */
const TEXT_SELECTOR = '[dir="auto"]';
/** Absorbs the rounding of fractional layout. */
const TOLERANCE = 0.5;

interface Measurement {
  name: string;
  width: number;
  height: number;
  overflow: number;
  isControl: boolean;
  brokenWords: string[];
}

/** Runs in the page. It skips what is hidden from the user, and links within a sentence. */
function measureElements(elements: Element[], controlSelector: string): Measurement[] {
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      let scroller = element.parentElement;
      while (scroller && getComputedStyle(scroller).overflowX !== 'auto') {
        scroller = scroller.parentElement;
      }
      const brokenWords: string[] = [];
      for (const node of element.childNodes) {
        if (!(node instanceof Text)) continue;
        // A longer word is a user's long input, which has to break somewhere.
        for (const match of node.data.matchAll(/\b[A-Za-z]{2,12}\b/g)) {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
          if (lineTops.size > 1) brokenWords.push(match[0]);
        }
      }
      return {
        brokenWords,
        name: element.getAttribute('aria-label') ?? element.textContent.slice(0, 40),
        width,
        height,
        overflow: scroller ? 0 : Math.max(-left, right - window.innerWidth),
        isControl:
          element.matches(controlSelector) && getComputedStyle(element).display !== 'inline',
      };
    });
}

/** Describes each target that is too small, each broken word, and whatever leaves the window. */
export async function findLayoutDefects(page: Page): Promise<string[]> {
  const roleSelectors = CONTROL_ROLES.map((role) => `[role="${role}"]`);
  const controlSelector = [...roleSelectors, 'input', 'textarea'].join();
  const measurements = await page
    .locator(`${controlSelector},${TEXT_SELECTOR}`)
    .evaluateAll(measureElements, controlSelector);

  const defects: string[] = [];
  for (const { name, width, height, overflow, isControl, brokenWords } of measurements) {
    if (isControl && Math.min(width, height) < layout.minTargetSize - TOLERANCE) {
      const size = `${width.toFixed(1)}x${height.toFixed(1)}`;
      defects.push(`Target is under ${layout.minTargetSize} pt: name="${name}" size=${size}`);
    }
    for (const word of brokenWords) defects.push(`Word breaks across lines: word="${word}"`);
    if (overflow > TOLERANCE) {
      defects.push(`Content overflows the window: name="${name}" overflow=${overflow.toFixed(1)}`);
    }
  }
  return defects;
}
