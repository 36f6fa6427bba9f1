import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { resolveImportDate } from './resolveImportDate';

const currentTime = new Date(2027, 0, 12, 9, 41);

test('any past EXIF date is read as local time', () => {
  const pastTime = fc.date({ min: new Date(1995, 0), max: currentTime, noInvalidDate: true });
  const formatExif = (time) => lightFormat(time, 'yyyy:MM:dd HH:mm:ss');

  fc.assert(
    fc.property(pastTime, (time) => {
      const { takenAt, dateIssue } = resolveImportDate(formatExif(time), currentTime);

      expect([formatExif(takenAt), dateIssue]).toEqual([formatExif(time), null]);
    }),
  );
});

test.each([
  [null, 'missing'],
  ['   ', 'missing'],
  ['0000:00:00 00:00:00', 'invalid'],
  ['    :  :     :  :  ', 'invalid'],
  ['1970:01:01 00:00:00', 'invalid'],
  ['2025:02:30 08:00:00', 'invalid'],
  ['2027:01:13 08:00:00', 'future'],
])('%p proposes the current time and reports %s', (exifDateTime, dateIssue) => {
  expect(resolveImportDate(exifDateTime, currentTime)).toEqual({ takenAt: currentTime, dateIssue });
});

test('a later time on the current day is accepted as the current time', () => {
  expect(resolveImportDate('2027:01:12 15:00:00', currentTime)).toEqual({
    takenAt: currentTime,
    dateIssue: null,
  });
});

test('no text gives an invalid or future time', () => {
  fc.assert(
    fc.property(fc.string(), (text) => resolveImportDate(text, currentTime).takenAt <= currentTime),
  );
});
