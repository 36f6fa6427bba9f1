import type { Page } from 'playwright-core';

import { openMoreEntry, pressButton } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

/** Opens `entry` under More, then presses each button in turn. */
function createArrange(
  entry: string,
  ...buttonNames: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await openMoreEntry(page, entry);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  };
}

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

const QUESTIONS = 'Visit questions';
const COST = 'What-if cost';

export const screenshotCases: ScreenshotCase[] = [
  {
    name: 'questions',
    isMainState: true,
    scenario: 'visitQuestions',
    arrange: createArrange(QUESTIONS),
  },
  { name: 'questionsEmpty', scenario: 'empty', arrange: createArrange(QUESTIONS) },
  { name: 'questionsLong', scenario: 'longVisitPlanningText', arrange: createArrange(QUESTIONS) },
  {
    name: 'questionEditor',
    isMainState: true,
    scenario: 'visitQuestions',
    arrange: createArrange(QUESTIONS, 'Which interdental'),
  },
  {
    name: 'questionEditorErrors',
    scenario: 'empty',
    async arrange(page) {
      await createArrange(QUESTIONS, 'Add question')(page);
      await fillField(page, 'Question', 'My jaw is swollen and it hurts when I chew. '.repeat(8));
      await pressButton(page, 'Save');
    },
  },
  { name: 'cost', isMainState: true, scenario: 'costEstimate', arrange: createArrange(COST) },
  { name: 'costEmpty', scenario: 'empty', arrange: createArrange(COST) },
  { name: 'costLimits', scenario: 'costEstimate,insuranceLimits', arrange: createArrange(COST) },
  { name: 'costLong', scenario: 'longVisitPlanningText', arrange: createArrange(COST) },
  {
    name: 'costUndo',
    scenario: 'costEstimate',
    arrange: createArrange(COST, /^Filling/, 'Delete treatment'),
  },
  {
    name: 'costEditor',
    isMainState: true,
    scenario: 'costEstimate',
    arrange: createArrange(COST, /^Crown/),
  },
  {
    name: 'costEditorErrors',
    scenario: 'empty',
    async arrange(page) {
      await createArrange(COST, 'Add treatment')(page);
      await fillField(page, 'Cost', '1.999');
      await fillField(page, 'Insurance covers', '120');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'insurancePlan',
    isMainState: true,
    scenario: 'costEstimate',
    arrange: createArrange(COST, 'Deductible left'),
  },
  {
    name: 'currency',
    isMainState: true,
    scenario: 'costEstimate',
    arrange: createArrange(COST, 'Currency'),
  },
  {
    name: 'currencyNotFound',
    scenario: 'costEstimate',
    async arrange(page) {
      await createArrange(COST, 'Currency')(page);
      await fillField(page, 'Search currencies', 'doubloon');
    },
  },
  {
    name: 'visitDate',
    scenario: 'visitQuestions',
    arrange: createArrange(QUESTIONS, /^Next visit/),
  },
  { name: 'visitTomorrow', scenario: 'photos,visitQuestions,visitTomorrow' },
];
