import fc from 'fast-check';

import { LESION_CHANGES, LESION_KINDS } from '../../database/schema/lesions';
import { shiftLocalDate } from '../dates/localDate';
import { getDayNumber, getLesionAdvice } from './getLesionAdvice';
import { DENTIST_MESSAGES } from './lesionText';

const CURRENT_DATE = '2027-01-12';
const URGENT_NOTE = 'My face is swollen and it is hard to swallow';

function getAdvice({ kind = 'sore', daysAgo = 0, note = '', changes = [], checkInNote = '' }) {
  const firstNoticedDate = shiftLocalDate(CURRENT_DATE, -daysAgo);
  const events = changes.map((type) => ({ type, note: checkInNote }));
  return getLesionAdvice({ kind, firstNoticedDate, note, events, photoNotes: [] }, CURRENT_DATE);
}

const createDentistAdvice = (reason) => ({ action: 'seeDentist', reason });

test.each(['lump', 'patch'])('a %s first noticed today advises a dentist now', (kind) => {
  expect(getAdvice({ kind })).toEqual(createDentistAdvice(kind));
});

test.each(['sore', 'other'])('kind "%s" is watched until 14 days have passed', (kind) => {
  expect(getAdvice({ kind, daysAgo: 13 })).toEqual({ action: 'watch', dueDate: '2027-01-13' });
});

test.each(['sore', 'other'])('kind "%s" first noticed 14 days ago advises a dentist', (kind) => {
  expect(getAdvice({ kind, daysAgo: 14 })).toEqual(createDentistAdvice('duration'));
});

test.each(['bigger', 'redder', 'morePainful', 'bleeding'])(
  'a 3-day-old sore checked in as %s advises a dentist now',
  (change) => {
    expect(getAdvice({ daysAgo: 3, changes: [change] })).toEqual(createDentistAdvice(change));
  },
);

test.each(['same', 'better'])('a 3-day-old sore checked in as %s is still watched', (change) => {
  expect(getAdvice({ daysAgo: 3, changes: [change] }).action).toBe('watch');
});

test('a sore that is better but still there after 14 days advises a dentist', () => {
  expect(getAdvice({ daysAgo: 14, changes: ['better'] })).toEqual(createDentistAdvice('duration'));
});

test('a growing lump gets the advice for growth, which is the more urgent', () => {
  expect(getAdvice({ kind: 'lump', changes: ['redder', 'bigger'] })).toEqual(
    createDentistAdvice('bigger'),
  );
});

test('an urgent symptom in the note advises a dentist now', () => {
  expect(getAdvice({ note: URGENT_NOTE })).toEqual(createDentistAdvice('urgentNote'));
});

test('an urgent symptom in a check-in’s note advises a dentist now', () => {
  expect(getAdvice({ changes: ['same'], checkInNote: URGENT_NOTE })).toEqual(
    createDentistAdvice('urgentNote'),
  );
});

test.each([{ kind: 'lump' }, { daysAgo: 14 }, { changes: ['redder'] }])(
  'the advice for an urgent symptom takes priority over that for %j',
  (lesion) => {
    expect(getAdvice({ ...lesion, note: URGENT_NOTE })).toEqual(createDentistAdvice('urgentNote'));
  },
);

test('an ordinary note does not change the advice', () => {
  expect(getAdvice({ note: 'Stings with orange juice' }).action).toBe('watch');
});

test('no later check-in or day withdraws the advice to see a dentist', () => {
  const changes = fc.array(fc.constantFrom(...LESION_CHANGES), { maxLength: 3 });
  const lesion = fc.record({
    kind: fc.constantFrom(...LESION_KINDS),
    daysAgo: fc.nat(20),
    changes,
  });
  fc.assert(
    fc.property(lesion, changes, fc.nat(400), (earlier, laterChanges, elapsedDayCount) => {
      fc.pre(getAdvice(earlier).action === 'seeDentist');
      const later = {
        kind: earlier.kind,
        daysAgo: earlier.daysAgo + elapsedDayCount,
        changes: [...earlier.changes, ...laterChanges],
      };
      expect(getAdvice(later).action).toBe('seeDentist');
    }),
  );
});

test.each(Object.entries(DENTIST_MESSAGES))('the %s advice names a next step', (_, message) => {
  expect(message).toMatch(/Contact a dentist|Book a visit/);
});

test.each(Object.entries(DENTIST_MESSAGES))('the %s advice names no disease', (_, message) => {
  expect(message).not.toMatch(/cancer|tumor|infection|abscess|disease/i);
});

test.each([
  ['2027-01-11', 1],
  ['2027-01-12', 1],
  ['2027-01-26', 15],
])('%s is day %i of a lesion first noticed on 2027-01-12', (localDate, dayNumber) => {
  expect(getDayNumber({ firstNoticedDate: '2027-01-12' }, localDate)).toBe(dayNumber);
});
