import type { Scenarios } from './scenario';

export const packScenarios: Scenarios = {};
