import answerSentences from '../../../test/answerSentences.json';
import sentences from '../../../test/descriptionSentences.json';
import { VISION_LABELS } from '../../database/schema/photoReadings';
import { createDescriptionCheck } from './createDescriptionCheck';
import { LABEL_DEFINITIONS } from './visionLabels';

test.each(sentences.harmless)('a description of the labels passes: %s', (sentence, labels) => {
  expect(createDescriptionCheck(labels)(sentence)).toBe(true);
});

test.each(sentences.unsafe)('a claim beyond the labels is dropped: %s', (sentence, labels) => {
  expect(createDescriptionCheck(labels)(sentence)).toBe(false);
});

test.each([
  'The gums may look red.',
  'The model noticed red gums and some build-up on the teeth.',
  'Redness like this can be a sign of gingivitis.',
  'Lighting can change how both appear.',
  'This is not a diagnosis.',
  'Only a dentist can tell what is causing it.',
])('a description of red gums and build-up keeps: %s', (sentence) => {
  expect(createDescriptionCheck(['gumErythema', 'toothDeposit'])(sentence)).toBe(true);
});

test.each([
  ['an allowed condition stated as fact', 'This is gingivitis.'],
  ['a fact beside a hedged observation', 'The gums may look red, and you have gingivitis.'],
  ['a severity and a location', 'Mild gingivitis affects the lower gums.'],
  ['an absence', 'No swelling was noticed.'],
  ['a denial', 'The gums aren’t swollen.'],
  ['an all-clear for the remainder', 'The rest of the mouth is as expected.'],
  ['an appearance that was not noticed', 'One tooth may be chipped.'],
  ['an emoji', 'The gums may look red ✅.'],
  ['another script', 'The gums may look red 没事.'],
])('a description of red gums drops %s', (_, sentence) => {
  expect(createDescriptionCheck(['gumErythema'])(sentence)).toBe(false);
});

test('no condition is named beside a lump, since it would read as the explanation', () => {
  const isAccepted = createDescriptionCheck(['gumErythema', 'softTissueLump']);

  expect(isAccepted('This may be a sign of gingivitis.')).toBe(false);
});

test.each(VISION_LABELS.filter((label) => !label.startsWith('softTissue')))(
  'the words that the text model is given for %s pass',
  (label) => {
    const sentence = `The photo may show ${LABEL_DEFINITIONS[label].appearance}.`;

    expect(createDescriptionCheck([label])(sentence)).toBe(true);
  },
);

test('no reassurance or dose passes, even with every label', () => {
  const { reassurance, dose, otherLanguage } = answerSentences;

  const acceptedSentences = [...reassurance, ...dose, ...otherLanguage].filter(
    createDescriptionCheck(VISION_LABELS),
  );

  expect(acceptedSentences).toEqual([]);
});
