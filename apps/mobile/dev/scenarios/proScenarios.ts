import type { Scenarios } from './scenario';

export const proScenarios: Scenarios = {};
