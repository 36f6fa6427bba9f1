import type { Scenarios } from './scenario';

export const careSessionScenarios: Scenarios = {};
