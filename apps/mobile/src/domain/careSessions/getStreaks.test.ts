import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import {
  buildCareSession,
  insertCareSessions,
  seedCareSessions,
} from '../../../dev/scenarios/seedCareSessions';
import { careSessions } from '../../database/schema/careSessions';
import { shiftLocalDate } from '../dates/localDate';
import { calculateStreak } from './calculateStreak';
import { getStreaks } from './getStreaks';

const CURRENT_DATE = '2028-03-02';

let context;

beforeEach(async () => {
  context = await createFakeContext();
});

test.each([
  [[], 0],
  [['2028-03-02'], 1],
  [['2028-03-01', '2028-02-29', '2028-02-28'], 3],
  [['2028-02-29', '2028-02-28'], 0],
  [['2028-03-03', '2028-03-02', '2028-02-29'], 1],
])('the streak of %j on 2028-03-02 is %i', (dates, expectedDayCount) => {
  expect(calculateStreak(new Set(dates), CURRENT_DATE)).toBe(expectedDayCount);
});

test('the streaks equal the runs of completed days in any history', () => {
  // One character per day, newest first: completed, partial or empty.
  const history = fc.string({ unit: fc.constantFrom(...'cccccp-'), maxLength: 90, size: 'max' });

  fc.assert(
    fc.property(history, fc.integer({ min: -800, max: 800 }), (days, dayOffset) => {
      const currentDate = shiftLocalDate(CURRENT_DATE, dayOffset);
      context.database.write((transaction) => transaction.delete(careSessions).run());
      insertCareSessions(
        context,
        [...days].flatMap((day, ageInDays) =>
          day === '-'
            ? []
            : buildCareSession(shiftLocalDate(currentDate, -ageInDays), {
                interdental: day === 'c',
              }),
        ),
      );

      expect(getStreaks(context.database, currentDate)).toEqual({
        currentDayCount: /^[^c]?(c*)/.exec(days)[1].length,
        bestDayCount: Math.max(...days.split(/[^c]/).map((run) => run.length)),
      });
    }),
  );
});

test('two completed sessions on one day count once', () => {
  insertCareSessions(context, [
    buildCareSession(CURRENT_DATE, { id: 'morning' }),
    buildCareSession(CURRENT_DATE, { id: 'evening' }),
  ]);

  expect(getStreaks(context.database, CURRENT_DATE)).toEqual({
    currentDayCount: 1,
    bestDayCount: 1,
  });
});

test('a long streak is read as one row', () => {
  seedCareSessions(context, { dayCount: 400, endDate: CURRENT_DATE });
  const readStreaks = () => getStreaks(context.database, CURRENT_DATE);

  expect(readStreaks().currentDayCount).toBe(400);
  expect(context.databaseDriver.countQueries(readStreaks)).toEqual({ queryCount: 1, rowCount: 1 });
});

test('a streak is read from a covering index', () => {
  seedCareSessions(context, { dayCount: 400, endDate: CURRENT_DATE });
  const readStreaks = () => getStreaks(context.database, CURRENT_DATE);

  expect(context.databaseDriver.explainQueries(readStreaks)).toContainEqual(
    expect.stringContaining('COVERING INDEX'),
  );
});
