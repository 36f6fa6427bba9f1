import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createCareContext, listAllCareSessions } from '../../../test/createCareContext';
import { createEditSessionForm, editCareSession } from '../careSessions/careSessionForm';
import { toggleSavedStep } from '../careSessions/toggleSavedStep';

let context;
let healthSharing;
let healthStore;

async function launchApp(services) {
  context = await createCareContext(services);
  ({ healthSharing, healthStore } = context);
}

function failNextWrite() {
  jest.spyOn(healthStore, 'writeToothbrushingEvent').mockRejectedValueOnce(new Error('Locked'));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 3, 8) });
  await launchApp();
});

afterEach(() => jest.useRealTimers());

describe('access', () => {
  test('each type is requested separately', async () => {
    await healthSharing.turnSharingOn('toothbrushing');

    expect(healthStore.access).toEqual({ toothbrushing: 'granted', dietarySugar: 'notRequested' });
    expect(context.settings.getSnapshot()).toMatchObject({
      healthBrushing: true,
      healthSugar: false,
    });
  });

  test('a denied type stays off, with the reason', async () => {
    healthStore.promptResults.toothbrushing = 'denied';

    await healthSharing.turnSharingOn('toothbrushing');

    expect(context.settings.getSnapshot().healthBrushing).toBe(false);
    expect(healthSharing.getSnapshot()).toEqual({ toothbrushing: 'denied' });
  });

  test('a later grant clears the reason', async () => {
    healthStore.promptResults.toothbrushing = 'denied';
    await healthSharing.turnSharingOn('toothbrushing');

    healthStore.promptResults.toothbrushing = 'granted';
    await healthSharing.turnSharingOn('toothbrushing');

    expect(healthSharing.getSnapshot()).toEqual({});
  });

  test('sugar stays on when iOS hides the answer', async () => {
    await healthSharing.turnSharingOn('dietarySugar');

    expect(context.settings.getSnapshot().healthSugar).toBe(true);
  });

  test('sugar stays off when Android reports a denial', async () => {
    await launchApp(await createFakeServices({ platform: 'android' }));
    healthStore.promptResults.dietarySugar = 'denied';

    await healthSharing.turnSharingOn('dietarySugar');

    expect(context.settings.getSnapshot().healthSugar).toBe(false);
  });

  test('revoked access turns the toggle off', async () => {
    await healthSharing.turnSharingOn('toothbrushing');
    healthStore.access.toothbrushing = 'denied';

    await context.runSession(120);
    await launchApp(context);

    expect(context.settings.getSnapshot().healthBrushing).toBe(false);
  });

  test('the reason for turning the toggle off survives a relaunch', async () => {
    await healthSharing.turnSharingOn('toothbrushing');
    healthStore.access.toothbrushing = 'denied';

    await context.runSession(120);
    await launchApp(context);

    expect(healthSharing.getSnapshot()).toEqual({ toothbrushing: 'denied' });
  });
});

describe('toothbrushing', () => {
  beforeEach(() => healthSharing.turnSharingOn('toothbrushing'));

  test('a brushed session is written under its id', async () => {
    const { id } = await context.runSession(60, ['brushed']);

    expect(healthStore.writtenEvents).toEqual([
      { id, startTime: new Date(2026, 4, 3, 8), endTime: new Date(2026, 4, 3, 8, 1) },
    ]);
  });

  test('a successful write clears the pending flag', async () => {
    await context.runSession(120);

    expect(listAllCareSessions(context.database)).toMatchObject([
      { isHealthWritePending: false, healthWritten: true },
    ]);
  });

  test('a session without brushing is not written', async () => {
    await context.runSession(120, ['interdental']);

    expect(healthStore.writtenEvents).toEqual([]);
  });

  test('checking Brush on the saved session writes it', async () => {
    const session = await context.runSession(120, ['interdental']);

    toggleSavedStep(context, healthSharing, session, 'brushed');
    await jest.advanceTimersByTimeAsync(0);

    expect(healthStore.writtenEvents).toMatchObject([{ id: session.id }]);
  });

  test('a failed write keeps the session, pending', async () => {
    failNextWrite();

    await context.runSession(120);

    expect(listAllCareSessions(context.database)).toMatchObject([
      { status: 'completed', isHealthWritePending: true, healthWritten: false },
    ]);
  });

  test('a pending write is retried once, even by overlapping triggers', async () => {
    failNextWrite();
    await context.runSession(120);

    context.appLifecycle.setState('active');
    context.appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(healthStore.writtenEvents).toHaveLength(1);
  });

  test('a pending write is dropped when an edit unchecks Brush', async () => {
    failNextWrite();
    const session = await context.runSession(120);

    editCareSession(context, session, { ...createEditSessionForm(session), brushed: false });
    await healthSharing.writePendingSessions();

    expect(healthStore.writtenEvents).toEqual([]);
  });

  test('unchecking and checking Brush does not write the session again', async () => {
    await context.runSession(120);
    const [writtenSession] = listAllCareSessions(context.database);

    const uncheckedSession = toggleSavedStep(context, healthSharing, writtenSession, 'brushed');
    toggleSavedStep(context, healthSharing, uncheckedSession, 'brushed');
    await healthSharing.writePendingSessions();

    expect(healthStore.writtenEvents).toHaveLength(1);
  });

  test('turning sharing on never writes earlier sessions', async () => {
    failNextWrite();
    await context.runSession(120);
    healthSharing.turnSharingOff('toothbrushing');
    await context.runSession(120);

    await healthSharing.turnSharingOn('toothbrushing');
    await healthSharing.writePendingSessions();

    expect(healthStore.writtenEvents).toEqual([]);
  });
});

describe('sugar', () => {
  const readSugar = () => healthSharing.readDailySugar('2026-05-01', '2026-05-03');

  beforeEach(() => {
    healthStore.sugarTotals = [
      { startTime: new Date(2026, 4, 1), grams: 37.6 },
      { startTime: new Date(2026, 4, 2), grams: 0 },
      { startTime: new Date(2026, 4, 3), grams: 12 },
      { startTime: new Date(2026, 4, 4), grams: 50 },
    ];
  });

  test('is read per day, without days that have none', async () => {
    await healthSharing.turnSharingOn('dietarySugar');

    expect(Object.fromEntries(await readSugar())).toEqual({ '2026-05-01': 38, '2026-05-03': 12 });
  });

  test('is not read while sharing is off', async () => {
    healthStore.access.dietarySugar = 'granted';

    expect((await readSugar()).size).toBe(0);
  });

  test('is not queried when a restored toggle has no permission request behind it', async () => {
    context.settings.update({ healthSugar: true });
    const readTotals = jest.spyOn(healthStore, 'readDailySugarTotals');

    await readSugar();

    expect(readTotals).not.toHaveBeenCalled();
  });

  test('is never stored', async () => {
    await healthSharing.turnSharingOn('dietarySugar');
    const writeListener = jest.fn();
    context.database.subscribe(writeListener);
    context.keyValueStore.subscribe(writeListener);

    await readSugar();

    expect(writeListener).not.toHaveBeenCalled();
  });
});
