import type { AppLifecycle, LifecycleState } from '../../src/services/appLifecycle';
import { createEmitter } from '../../src/services/subscription';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<[LifecycleState]>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}
