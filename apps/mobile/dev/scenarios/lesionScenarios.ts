import type { Scenarios } from './scenario';

export const lesionScenarios: Scenarios = {};
