import type { FakeContext } from '../fakes/createFakeContext';

export interface Scenario {
  description: string;
  /** Seeds data and configures fakes before the app launches. The disclaimer is accepted first. */
  apply(context: FakeContext): void | Promise<void>;
}

export type Scenarios = Record<string, Scenario>;
