import type { Scenarios } from './scenario';

export const readingScenarios: Scenarios = {};
