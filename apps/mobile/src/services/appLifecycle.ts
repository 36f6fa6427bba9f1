import type { Unsubscribe } from './subscription';

/** `inactive` is visible but interrupted, as under a system prompt or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

/** The state of the whole process. `WindowManager` reports each window. */
export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
