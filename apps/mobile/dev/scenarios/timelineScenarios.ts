import type { Scenarios } from './scenario';

export const timelineScenarios: Scenarios = {};
