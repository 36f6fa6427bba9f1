import type { Scenarios } from './scenario';

export const backupScenarios: Scenarios = {};
