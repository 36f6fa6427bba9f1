import type { SharedState } from '../src/appWindow/sharedState';
import { createLauncher } from '../src/createLauncher';
import type { FakeServices } from './fakes/createFakeServices';

/** Runs the app's real launch sequence and no window, for tests and benchmarks on Node. */
export async function launchWithoutScreens(
  services: FakeServices,
): Promise<SharedState & FakeServices> {
  const launcher = createLauncher(services);
  await launcher.launch();
  const launch = launcher.getSnapshot();
  if (launch.status !== 'ready') {
    throw new Error(`Launch did not finish: status=${launch.status}`, { cause: launch });
  }
  return { ...services, ...launch.sharedState } as SharedState & FakeServices;
}
