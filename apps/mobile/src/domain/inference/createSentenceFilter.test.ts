import fc from 'fast-check';

import { isSafeAnswerSentence } from '../ask/answerCheck/isSafeAnswerSentence';
import { createSentenceFilter } from './createSentenceFilter';

function filterDeltas(...textDeltas) {
  const shownTexts = [];
  const filter = createSentenceFilter({
    isAccepted: isSafeAnswerSentence,
    onTextChange: (text) => shownTexts.push(text),
  });
  textDeltas.forEach((textDelta) => filter.appendText(textDelta));
  filter.finishText();
  return { text: filter.getText(), shownTexts };
}

test('a sentence is shown only once it is complete and checked', () => {
  const { shownTexts } = filterDeltas(
    'Floss',
    ' daily. Your gums',
    ' look healthy',
    '. See a',
    ' dentist.',
  );

  expect(shownTexts).toEqual(['Floss daily.', 'Floss daily. See a dentist.']);
});

test('a sentence cut off by the token limit is dropped', () => {
  expect(filterDeltas('Floss daily. Leave the sore alone').text).toBe('Floss daily.');
});

test.each([
  ['an abbreviation', 'Use a rinse, e.g. Peridex, approx. 15 ml.'],
  ['a decimal point', 'Take 0.5 g of paracetamol.'],
  ['an ellipsis', 'Your gums look... healthy.'],
  ['Markdown emphasis', 'Your gums look *very* **heal**thy.'],
])('%s does not split an unsafe phrase', (_, text) => {
  expect(filterDeltas(...text).text).toBe('');
});

test('Markdown becomes plain text', () => {
  const { text } = filterDeltas(
    '## Brush daily\n\nUse **fluoride** [toothpaste](https://example.com).',
  );

  expect(text).toBe('Brush daily\n\nUse fluoride toothpaste.');
});

test('a numbered list becomes bullets, so that a dropped item leaves no gap', () => {
  const { text } = filterDeltas(
    'Try these:\n1. Rinse gently. Then spit.\n2. Take 400 mg of ibuprofen.\n3. Call a dentist',
  );

  expect(text).toBe('Try these:\n• Rinse gently. Then spit.\n• Call a dentist');
});

test('a list item is checked together with its introduction', () => {
  expect(filterDeltas('You have:\n- gum disease\n- two cavities\n').text).toBe('');
});

test('a list of conditions passes under a general introduction', () => {
  expect(filterDeltas('Common causes include:\n* gum disease\n* dry mouth').text).toBe(
    'Common causes include:\n• gum disease\n• dry mouth',
  );
});

test('the result does not depend on how the text is split into tokens', () => {
  const fragment = fc.constantFrom(
    'Floss daily',
    'It is fine',
    'e.g.',
    '1.',
    '0.5',
    '...',
    '.',
    '!',
    ':',
    ' ',
    '\n',
    '- ',
    '**',
    '”',
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
      const text = fragments.join('');
      expect(filterDeltas(...text).text).toBe(filterDeltas(text).text);
    }),
  );
});
