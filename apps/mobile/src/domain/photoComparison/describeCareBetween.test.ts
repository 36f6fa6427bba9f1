import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { buildCareSession, insertCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { describeCareBetween } from './describeCareBetween';

async function describeFirstWeek(sessions) {
  const context = await createFakeContext();
  insertCareSessions(context, sessions);
  return describeCareBetween(context.database, '2027-01-01', '2027-01-08');
}

test('two sessions on one day count as one day', async () => {
  const sessions = [buildCareSession('2027-01-03'), buildCareSession('2027-01-03', { id: 'late' })];

  expect(await describeFirstWeek(sessions)).toBe('Full care on 1 of 7 days');
});

test('the day of the older photo counts, and the day of the newer one does not', async () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-07', '2027-01-08'];

  expect(await describeFirstWeek(dates.map((date) => buildCareSession(date)))).toBe(
    'Full care on 2 of 7 days',
  );
});

test('partial sessions are not called full care', async () => {
  const sessions = [buildCareSession('2027-01-03', { durationSec: 30, status: 'partial' })];

  expect(await describeFirstWeek(sessions)).toBe('Brushed on 1 of 7 days');
});

test('an empty log is described as such', async () => {
  expect(await describeFirstWeek([])).toBe('No brushing was logged');
});
