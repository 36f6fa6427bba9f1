import type { Scenarios } from './scenario';

export const photoComparisonScenarios: Scenarios = {};
