import type { Scenarios } from './scenario';

export const visitPlanningScenarios: Scenarios = {};
