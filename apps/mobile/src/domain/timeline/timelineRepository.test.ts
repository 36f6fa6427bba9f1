import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import {
  buildCareSession,
  insertCareSessions,
  seedCareSessions,
} from '../../../dev/scenarios/seedCareSessions';
import { seedPhoto, seedPhotos } from '../../../dev/scenarios/seedPhotos';
import { shiftLocalDate } from '../dates/localDate';
import {
  getOldestTimelineDate,
  listDayEvents,
  listKindsByDate,
  listTimelineDates,
  TIMELINE_PAGE_DAY_COUNT,
} from './timelineRepository';

const LATEST = { anchorDate: null, cursorDate: null };
const END_DATE = '2026-12-31';

const getTime = (localDate, timeOfDay = '12:00') => new Date(`${localDate}T${timeOfDay}`);

async function createJournal({ photoDates = [], careDates = [] }) {
  const context = await createFakeContext();
  seedPhotos(
    context,
    photoDates.map((date) => ({ takenAt: getTime(date) })),
  );
  insertCareSessions(
    context,
    careDates.map((date) => buildCareSession(date)),
  );
  return context;
}

/** Two sessions and one photo on each day up to `END_DATE`. */
async function createDailyJournal(dayCount) {
  const photoDates = Array.from({ length: dayCount }, (_, index) =>
    shiftLocalDate(END_DATE, -index),
  );
  const context = await createJournal({ photoDates });
  seedCareSessions(context, { dayCount, endDate: END_DATE });
  return context;
}

test('paging to the end lists each date with an entry once, newest first', async () => {
  const dates = fc.uniqueArray(
    fc.nat(120).map((age) => shiftLocalDate(END_DATE, -age)),
    { maxLength: 60, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(dates, dates, async (photoDates, careDates) => {
      const { database } = await createJournal({ photoDates, careDates });

      let page = listTimelineDates(database, 'all', LATEST);
      while (page.hasOlderDates) {
        page = listTimelineDates(database, 'all', {
          anchorDate: null,
          cursorDate: page.dates.at(-1),
        });
      }

      expect(page.dates).toEqual([...new Set([...photoDates, ...careDates])].sort().reverse());
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['photos', ['2026-05-02']],
  ['care', ['2026-05-03']],
])('the %s filter lists only the dates of its kind', async (filter, expectedDates) => {
  const { database } = await createJournal({
    photoDates: ['2026-05-02'],
    careDates: ['2026-05-03'],
  });

  expect(listTimelineDates(database, filter, LATEST).dates).toEqual(expectedDates);
});

test('an anchor starts the list at its date', async () => {
  const { database } = await createDailyJournal(60);

  const { dates } = listTimelineDates(database, 'all', { ...LATEST, anchorDate: '2026-12-01' });

  expect(dates[0]).toBe('2026-12-01');
  expect(dates).toHaveLength(TIMELINE_PAGE_DAY_COUNT);
});

test.each([
  ['2026-12-01', '2026-12-08'],
  ['2026-12-29', END_DATE],
  [END_DATE, null],
])('the newer anchor after %s is %s', async (anchorDate, expectedDate) => {
  const { database } = await createDailyJournal(40);

  expect(listTimelineDates(database, 'all', { ...LATEST, anchorDate }).newerAnchorDate).toBe(
    expectedDate,
  );
});

test('a day lists its sessions and its group of photos newest first', async () => {
  const context = await createJournal({});
  insertCareSessions(context, [
    buildCareSession(END_DATE, { id: 'morning', startedAt: getTime(END_DATE, '07:00') }),
    buildCareSession(END_DATE, { id: 'evening', startedAt: getTime(END_DATE, '22:00') }),
  ]);
  const secondPhoto = seedPhoto(context, { takenAt: getTime(END_DATE, '09:01') });
  const firstPhoto = seedPhoto(context, { takenAt: getTime(END_DATE, '09:00') });

  expect(listDayEvents(context.database, 'all', END_DATE)).toMatchObject([
    { id: 'evening' },
    { photos: [{ id: firstPhoto.id }, { id: secondPhoto.id }] },
    { id: 'morning' },
  ]);
});

test('a month lists the kinds on each of its dates and no other date', async () => {
  const { database } = await createJournal({
    photoDates: ['2026-04-30', '2026-05-01'],
    careDates: ['2026-05-01', '2026-05-31', '2026-06-01'],
  });

  expect(Object.fromEntries(listKindsByDate(database, 'all', '2026-05'))).toEqual({
    '2026-05-01': ['photos', 'care'],
    '2026-05-31': ['care'],
  });
});

test('the oldest date is the oldest of any kind', async () => {
  const { database } = await createJournal({
    photoDates: ['2026-05-02'],
    careDates: ['2024-01-09'],
  });

  expect(getOldestTimelineDate(database, 'all')).toBe('2024-01-09');
});

describe('with ten years of entries', () => {
  let oneMonth;
  let tenYears;
  beforeAll(async () => {
    oneMonth = await createDailyJournal(31);
    tenYears = await createDailyJournal(3650);
  });

  function readPage({ database }, anchorDate) {
    for (const date of listTimelineDates(database, 'all', { ...LATEST, anchorDate }).dates) {
      listDayEvents(database, 'all', date);
    }
  }

  function jumpToDate(context, date) {
    getOldestTimelineDate(context.database, 'all');
    listKindsByDate(context.database, 'all', date.slice(0, 7));
    readPage(context, date);
  }

  test('opening the timeline reads as many queries and rows as with one month', () => {
    expect(tenYears.databaseDriver.countQueries(() => readPage(tenYears, null))).toEqual(
      oneMonth.databaseDriver.countQueries(() => readPage(oneMonth, null)),
    );
  });

  test('jumping to an old month reads as many queries and rows as with one month', () => {
    expect(tenYears.databaseDriver.countQueries(() => jumpToDate(tenYears, '2017-12-22'))).toEqual(
      oneMonth.databaseDriver.countQueries(() => jumpToDate(oneMonth, '2026-12-22')),
    );
  });

  test('no query scans a table or sorts rows', () => {
    const planSteps = tenYears.databaseDriver.explainQueries(() => {
      readPage(tenYears, null);
      jumpToDate(tenYears, '2017-12-22');
    });

    expect(planSteps.length).toBeGreaterThan(0);
    expect(planSteps.filter((step) => !step.includes('INDEX'))).toEqual([]);
  });
});
