import type { Scenarios } from './scenario';

export const photoScenarios: Scenarios = {};
