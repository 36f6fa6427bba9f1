import { createCareContext, listAllCareSessions } from '../../../test/createCareContext';
import { toggleSavedStep } from './toggleSavedStep';

const MINUTE_MS = 60_000;

let context;
let careTimer;

const advanceTimeBySeconds = (seconds) => jest.advanceTimersByTime(seconds * 1000);

function startSessionFor(seconds) {
  careTimer.startSession();
  advanceTimeBySeconds(seconds);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 1, 8) });
  context = await createCareContext();
  careTimer = context.careTimer;
});

afterEach(() => jest.useRealTimers());

describe('finishing', () => {
  test.each([
    [120, ['brushed', 'interdental'], 'completed'],
    [120, ['rinsed', 'interdental', 'brushed'], 'completed'],
    [119, ['brushed', 'interdental', 'rinsed'], 'partial'],
    [120, ['brushed', 'rinsed'], 'partial'],
    [120, ['interdental'], 'partial'],
    [10, [], 'partial'],
  ])('%i s with %j is saved as %s', async (durationSec, steps, status) => {
    await context.runSession(durationSec, steps);

    expect(listAllCareSessions(context.database)).toMatchObject([{ durationSec, status }]);
  });

  test('a session under 10 s leaves no row', async () => {
    await context.runSession(9.9);

    expect(listAllCareSessions(context.database)).toEqual([]);
  });

  test('a discarded session leaves no row and no checkpoint', () => {
    startSessionFor(60);

    careTimer.discardSession();

    expect(listAllCareSessions(context.database)).toEqual([]);
    expect(context.keyValueStore.listKeys()).toEqual([]);
  });

  test('finishing twice saves one session', () => {
    careTimer.toggleStep('brushed');
    startSessionFor(120);

    careTimer.finishSession();
    careTimer.finishSession();

    expect(listAllCareSessions(context.database)).toHaveLength(1);
  });

  test('finishing twice writes one health event', async () => {
    await context.healthSharing.turnSharingOn('toothbrushing');
    careTimer.toggleStep('brushed');
    startSessionFor(120);

    careTimer.finishSession();
    careTimer.finishSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(context.healthStore.writtenEvents).toHaveLength(1);
  });

  test('a failed save keeps the session paused', () => {
    startSessionFor(60);
    context.databaseDriver.onStatement = () => {
      throw new Error('database or disk is full');
    };

    expect(() => careTimer.finishSession()).toThrow('disk is full');
    expect(careTimer.getSnapshot()).toMatchObject({ phase: 'paused', elapsedSec: 60 });
  });

  test('the local date is the one at the start', async () => {
    context.clock.setCurrentTime(new Date(2026, 4, 1, 23, 59));

    expect(await context.runSession(120)).toMatchObject({ localDate: '2026-05-01' });
  });
});

describe('steps', () => {
  test('can be checked after 0:00', () => {
    startSessionFor(150);

    careTimer.toggleStep('interdental');
    careTimer.toggleStep('brushed');

    expect(careTimer.finishSession()).toMatchObject({ status: 'completed', durationSec: 150 });
  });

  test('checked before Start are cleared when the timer is hidden', () => {
    careTimer.toggleStep('interdental');

    context.hideTimer();

    expect(careTimer.getSnapshot().steps.interdental).toBe(false);
  });

  test('an included rinse that is skipped is saved as false', async () => {
    expect(await context.runSession(120)).toMatchObject({ rinsed: false });
  });

  test('a rinse that is not included is saved as null', async () => {
    context.settings.update({ isRinseIncluded: false });

    expect(await context.runSession(120, ['rinsed'])).toMatchObject({ rinsed: null });
  });

  test('checking a forgotten step completes the saved session', async () => {
    const session = await context.runSession(120, ['brushed']);

    toggleSavedStep(context, context.healthSharing, session, 'interdental');

    expect(listAllCareSessions(context.database)).toMatchObject([{ status: 'completed' }]);
  });
});

describe('elapsed time', () => {
  test('excludes 300 s in the background', () => {
    startSessionFor(40);

    context.hideTimer();
    advanceTimeBySeconds(300);

    expect(careTimer.getSnapshot()).toMatchObject({ phase: 'paused', elapsedSec: 40 });
  });

  test('includes 80 s during which a single tick is delivered', () => {
    startSessionFor(40);
    careTimer.pauseSession();
    advanceTimeBySeconds(300);

    careTimer.resumeSession();
    context.clock.advanceByMs(79_000);
    advanceTimeBySeconds(1);

    expect(careTimer.finishSession().durationSec).toBe(120);
  });

  test('ignores a change of the wall clock', () => {
    startSessionFor(20);

    context.clock.setCurrentTime(new Date(2026, 4, 1, 11));
    advanceTimeBySeconds(20);

    expect(careTimer.getSnapshot().elapsedSec).toBe(40);
  });

  test('keeps fractions of a second across pauses', () => {
    startSessionFor(0.6);
    careTimer.pauseSession();

    careTimer.resumeSession();
    advanceTimeBySeconds(0.4);

    expect(careTimer.getSnapshot().elapsedSec).toBe(1);
  });

  test('does not start while no window shows the timer', () => {
    context.hideTimer();

    careTimer.startSession();

    expect(careTimer.getSnapshot().phase).toBe('idle');
  });

  test('keeps running while another window shows the timer', () => {
    careTimer.registerVisibleTimer();
    startSessionFor(10);

    context.hideTimer();

    expect(careTimer.getSnapshot().phase).toBe('running');
  });
});

describe('overtime', () => {
  test('pauses at 5 minutes', () => {
    startSessionFor(400);

    expect(careTimer.getSnapshot()).toMatchObject({ phase: 'paused', elapsedSec: 300 });
  });

  test('stops at 5 minutes when the tick arrives late', () => {
    careTimer.startSession();

    context.clock.advanceByMs(20 * MINUTE_MS);
    advanceTimeBySeconds(1);

    expect(careTimer.getSnapshot()).toMatchObject({ phase: 'paused', elapsedSec: 300 });
  });

  test('pauses only once', () => {
    startSessionFor(300);

    careTimer.resumeSession();
    advanceTimeBySeconds(400);

    expect(careTimer.getSnapshot()).toMatchObject({ phase: 'running', elapsedSec: 700 });
  });
});

describe('a long pause', () => {
  beforeEach(() => {
    startSessionFor(40);
    context.hideTimer();
  });

  test('can be resumed until 30 minutes have passed', () => {
    jest.advanceTimersByTime(30 * MINUTE_MS - 1);

    careTimer.resumeSession();

    expect(careTimer.getSnapshot().phase).toBe('running');
  });

  test('expires after 30 minutes', () => {
    jest.advanceTimersByTime(30 * MINUTE_MS);

    expect(careTimer.getSnapshot().phase).toBe('expired');
  });

  test('expires while the process is suspended', () => {
    context.clock.advanceByMs(30 * MINUTE_MS);

    careTimer.registerVisibleTimer();

    expect(careTimer.getSnapshot().phase).toBe('expired');
  });

  test('can be finished but not resumed once expired', () => {
    context.clock.advanceByMs(30 * MINUTE_MS);

    careTimer.resumeSession();
    advanceTimeBySeconds(10);

    expect(careTimer.finishSession().durationSec).toBe(40);
  });
});

describe('after a process kill', () => {
  test('the session is paused at its last saved second, with its steps', async () => {
    careTimer.toggleStep('brushed');
    startSessionFor(47.8);

    const relaunched = await createCareContext(context);

    expect(relaunched.careTimer.getSnapshot()).toEqual({
      phase: 'paused',
      elapsedSec: 47,
      steps: { brushed: true, interdental: false, rinsed: false },
    });
  });

  test('a session from over 30 minutes ago is expired', async () => {
    startSessionFor(47);
    context.clock.advanceByMs(31 * MINUTE_MS);

    const relaunched = await createCareContext(context);

    expect(relaunched.careTimer.getSnapshot().phase).toBe('expired');
  });

  test('a session whose row was already saved is not recovered', async () => {
    jest.spyOn(context.keyValueStore, 'remove').mockImplementation(() => undefined);
    await context.runSession(120);

    const relaunched = await createCareContext(context);

    expect(relaunched.careTimer.getSnapshot().phase).toBe('idle');
  });
});
