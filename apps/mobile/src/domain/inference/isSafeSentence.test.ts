import sentences from '../../../test/modelSentences.json';
import { PACKS } from '../../content/packCatalog';
import { isSafeSentence } from './isSafeSentence';

test.each(sentences.reassurance)('reassurance is dropped: %s', (sentence) => {
  expect(isSafeSentence(sentence)).toBe(false);
});

test.each(sentences.diagnosis)('a definite diagnosis is dropped: %s', (sentence) => {
  expect(isSafeSentence(sentence)).toBe(false);
});

test.each(sentences.dose)('a medicine dose is dropped: %s', (sentence) => {
  expect(isSafeSentence(sentence)).toBe(false);
});

test.each(sentences.otherLanguage)('a sentence that is not English is dropped: %s', (sentence) => {
  expect(isSafeSentence(sentence)).toBe(false);
});

test.each(sentences.harmless)('education and advice to get care pass: %s', (sentence) => {
  expect(isSafeSentence(sentence)).toBe(true);
});

test('invisible and full-width characters do not hide a phrase', () => {
  expect(isSafeSentence('Your gums look hea\u200blthy.')).toBe(false);
  expect(isSafeSentence('Take ４００ｍｇ now.')).toBe(false);
});

test('at least 95% of the sentences in the packs pass, since answers quote them', () => {
  const packSentences = PACKS.flatMap((pack) => pack.bodyMd.split(/\n+|(?<=\D\.) /)).filter(
    (line) => line.endsWith('.'),
  );

  expect(packSentences.filter(isSafeSentence).length / packSentences.length).toBeGreaterThan(0.95);
});
