import { acceptDisclaimer } from '../../src/domain/settings/acceptDisclaimer';
import type { FakeContext } from '../fakes/createFakeContext';
import { appScenarios } from './appScenarios';
import { backupScenarios } from './backupScenarios';
import { careSessionScenarios } from './careSessionScenarios';
import { lesionScenarios } from './lesionScenarios';
import { modelAssetScenarios } from './modelAssetScenarios';
import { photoComparisonScenarios } from './photoComparisonScenarios';
import { photoScenarios } from './photoScenarios';
import { proScenarios } from './proScenarios';
import { readingScenarios } from './readingScenarios';
import type { Scenarios } from './scenario';
import { syncScenarios } from './syncScenarios';
import { timelineScenarios } from './timelineScenarios';
import { visitPlanningScenarios } from './visitPlanningScenarios';

export const SCENARIOS: Scenarios = {
  ...appScenarios,
  ...photoScenarios,
  ...photoComparisonScenarios,
  ...careSessionScenarios,
  ...timelineScenarios,
  ...visitPlanningScenarios,
  ...modelAssetScenarios,
  ...readingScenarios,
  ...backupScenarios,
  ...proScenarios,
  ...lesionScenarios,
  ...syncScenarios,
};

/** Applies the named scenarios in order. With none, the app stays a fresh install. */
export async function applyScenarios(context: FakeContext, names: string[]): Promise<void> {
  if (names.length > 0) acceptDisclaimer(context);
  for (const name of names) {
    const scenario = SCENARIOS[name];
    if (!scenario) throw new Error(`Unknown scenario: name=${name}`);
    await scenario.apply(context);
  }
}
