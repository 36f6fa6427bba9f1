import { buildCareSession } from '../../../dev/scenarios/seedCareSessions';
import { getSessionDetails, getSessionTitle } from './careSessionText';

test.each([
  [{ durationSec: 124 }, 'Care completed', 'Brushed, between teeth · 2:04'],
  [{ interdental: false }, 'Brushed', '2:00'],
  [{ durationSec: 59 }, 'Brushed', 'Brushed, between teeth · 0:59'],
  [{ brushed: false, rinsed: true }, 'Cleaned between teeth', 'Between teeth, rinsed · 2:00'],
  [{ brushed: false, interdental: false }, 'Timed session', '2:00'],
  [{ interdental: false, isManual: true }, 'Brushed', '2:00 · Added later'],
])('describes %j as "%s"', (overrides, expectedTitle, expectedDetails) => {
  const session = buildCareSession('2026-05-01', overrides);

  expect([getSessionTitle(session), getSessionDetails(session)]).toEqual([
    expectedTitle,
    expectedDetails,
  ]);
});
