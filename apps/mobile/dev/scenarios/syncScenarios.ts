import type { Scenarios } from './scenario';

export const syncScenarios: Scenarios = {};
