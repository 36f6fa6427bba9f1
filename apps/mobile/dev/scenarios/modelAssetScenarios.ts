import type { Scenarios } from './scenario';

export const modelAssetScenarios: Scenarios = {};
