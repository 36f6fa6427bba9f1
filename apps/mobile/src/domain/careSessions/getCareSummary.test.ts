import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { buildCareSession, insertCareSessions } from '../../../dev/scenarios/seedCareSessions';
import { getCareSummary } from './getCareSummary';

test('counts days within the range, including both ends', async () => {
  const context = await createFakeContext();
  insertCareSessions(context, [
    buildCareSession('2026-04-30'),
    buildCareSession('2026-05-01', { id: 'morning' }),
    buildCareSession('2026-05-01', { id: 'evening' }),
    buildCareSession('2026-05-03', { durationSec: 60 }),
    buildCareSession('2026-05-07', { interdental: false }),
    buildCareSession('2026-05-08'),
  ]);

  expect(getCareSummary(context.database, '2026-05-01', '2026-05-07')).toEqual({
    dayCount: 7,
    sessionCount: 4,
    completedDayCount: 1,
    brushedDayCount: 3,
    interdentalDayCount: 2,
  });
});
