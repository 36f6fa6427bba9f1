import { createFakeContext } from '../dev/fakes/createFakeContext';
import { createCareTimerController } from '../src/domain/careSessions/careTimerController';
import { listCareSessionsBetween } from '../src/domain/careSessions/careSessionRepository';
import { createHealthSharingController } from '../src/domain/healthSharing/healthSharingController';

/** A launched app with Do visible. Pass an earlier context to simulate a relaunch after a kill. */
export async function createCareContext(services) {
  jest.clearAllTimers();
  const context = await createFakeContext(services);
  const healthSharing = createHealthSharingController(context);
  const careTimer = createCareTimerController(context, healthSharing);
  const hideTimer = careTimer.registerVisibleTimer();

  /** Starts a session, checks `steps`, waits `durationSec` and finishes it. */
  async function runSession(durationSec, steps = ['brushed', 'interdental']) {
    careTimer.startSession();
    for (const step of steps) careTimer.toggleStep(step);
    jest.advanceTimersByTime(durationSec * 1000);
    const session = careTimer.finishSession();
    await jest.advanceTimersByTimeAsync(0);
    return session;
  }

  return { ...context, healthSharing, careTimer, hideTimer, runSession };
}

export function listAllCareSessions(database) {
  return listCareSessionsBetween(database, '0000-01-01', '9999-12-31');
}
