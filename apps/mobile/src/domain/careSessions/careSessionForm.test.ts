import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { buildCareSession, insertCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { listAllCareSessions } from '../../../test/createCareContext';
import {
  addManualSession,
  createEditSessionForm,
  createNewSessionForm,
  editCareSession,
  stepDuration,
} from './careSessionForm';
import { deleteCareSession, getCareSession } from './careSessionRepository';

let context;

beforeEach(async () => {
  context = await createFakeContext();
  context.clock.setCurrentTime(new Date(2026, 4, 14, 9));
});

describe('adding', () => {
  const addSession = (localDate, changes) =>
    addManualSession(context, { ...createNewSessionForm(context, localDate), ...changes });

  test.each(['2026-05-01', '2026-05-14'])('saves a completed manual session on %s', (localDate) => {
    addSession(localDate);

    expect(listAllCareSessions(context.database)).toMatchObject([
      { localDate, status: 'completed', isManual: true },
    ]);
  });

  test('never queues a health write', () => {
    context.settings.update({ healthBrushing: true });

    addSession('2026-05-13');

    expect(listAllCareSessions(context.database)).toMatchObject([{ isHealthWritePending: false }]);
  });

  test.each([
    ['dateTooOld', '2026-04-30', {}],
    ['futureTime', '2026-05-14', { hour: 10 }],
    ['noStep', '2026-05-13', { brushed: false, interdental: false }],
  ])('is refused with %s', (expectedError, localDate, changes) => {
    expect(addSession(localDate, changes)).toBe(expectedError);
    expect(listAllCareSessions(context.database)).toEqual([]);
  });
});

describe('editing', () => {
  const original = buildCareSession('2026-05-10', { startedAt: new Date(2026, 4, 11, 4, 0, 31) });

  function editSession(changes) {
    const error = editCareSession(context, original, {
      ...createEditSessionForm(original),
      ...changes,
    });
    return error ?? getCareSession(context.database, original.id);
  }

  beforeEach(() => insertCareSessions(context, [original]));

  test('derives the status again', () => {
    expect(editSession({ durationSec: 110 }).status).toBe('partial');
  });

  test('keeps the date and time of a session from another time zone', () => {
    expect(editSession({ rinsed: true })).toMatchObject({
      localDate: original.localDate,
      startedAt: original.startedAt,
    });
  });

  test('moves the session to another day and time', () => {
    expect(editSession({ localDate: '2026-05-08', hour: 22 })).toMatchObject({
      localDate: '2026-05-08',
      startedAt: new Date(2026, 4, 8, 22),
    });
  });

  test('keeps a change that another window made to a different field', () => {
    editSession({ rinsed: true });

    expect(editSession({ durationSec: 150 })).toMatchObject({ rinsed: true, durationSec: 150 });
  });

  test('increases updatedAt', () => {
    expect(editSession({ rinsed: true }).updatedAt > original.updatedAt).toBe(true);
  });

  test('does not bring back a deleted session', () => {
    deleteCareSession(context, original.id);

    expect(editSession({ rinsed: true })).toBe('sessionDeleted');
  });
});

test.each([
  [117, 1, 120],
  [117, -1, 110],
  [120, 1, 130],
  [10, -1, 10],
  [1800, 1, 1800],
])('stepping %i s by %i gives %i s', (durationSec, direction, expectedSec) => {
  expect(stepDuration(durationSec, direction)).toBe(expectedSec);
});
