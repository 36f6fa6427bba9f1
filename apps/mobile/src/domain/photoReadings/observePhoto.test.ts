import fc from 'fast-check';

import { VISION_LABELS } from '../../database/schema/photoReadings';
import { parseObservation } from './observePhoto';

const createOutput = (answers) =>
  JSON.stringify({
    photoSubject: 'mouth',
    ...Object.fromEntries(VISION_LABELS.map((label) => [label, 'no'])),
    ...answers,
  });

test('only "yes" gives a label', () => {
  const observation = parseObservation(
    createOutput({ gumErythema: 'yes', toothDarkSpot: 'unsure' }),
  );

  expect(observation.visionLabels).toEqual(['gumErythema']);
});

test.each(['notMouth', 'unclear'])('photoSubject=%s has no labels', (photoSubject) => {
  expect(parseObservation(createOutput({ photoSubject, gumErythema: 'yes' }))).toEqual({
    photoSubject,
    visionLabels: [],
  });
});

test('a missing answer is an error, not an empty observation', () => {
  expect(() => parseObservation(createOutput({ softTissueLump: undefined }))).toThrow();
});

test('every truncated output is an error', () => {
  const output = createOutput({});
  fc.assert(
    fc.property(fc.nat(output.length - 1), (length) => {
      expect(() => parseObservation(output.slice(0, length))).toThrow();
    }),
  );
});
