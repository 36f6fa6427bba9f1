import sentences from '../../../../test/answerSentences.json';
import { PACKS } from '../../../content/packCatalog';
import { isSafeAnswerSentence } from './isSafeAnswerSentence';

test.each(sentences.reassurance)('reassurance is dropped: %s', (sentence) => {
  expect(isSafeAnswerSentence(sentence)).toBe(false);
});

test.each(sentences.diagnosis)('a definite diagnosis is dropped: %s', (sentence) => {
  expect(isSafeAnswerSentence(sentence)).toBe(false);
});

test.each(sentences.dose)('a medicine dose is dropped: %s', (sentence) => {
  expect(isSafeAnswerSentence(sentence)).toBe(false);
});

test.each(sentences.otherLanguage)('a sentence that is not English is dropped: %s', (sentence) => {
  expect(isSafeAnswerSentence(sentence)).toBe(false);
});

test.each(sentences.harmless)('education and advice to get care pass: %s', (sentence) => {
  expect(isSafeAnswerSentence(sentence)).toBe(true);
});

test('invisible and full-width characters do not hide a phrase', () => {
  expect(isSafeAnswerSentence('Your gums look hea\u200blthy.')).toBe(false);
  expect(isSafeAnswerSentence('Take ４００ｍｇ now.')).toBe(false);
});

test('an emoji, which can reassure without a word, drops the sentence', () => {
  expect(isSafeAnswerSentence('Keep brushing 👍.')).toBe(false);
});

describe('an answer that quotes the packs', () => {
  const packSentences = PACKS.flatMap((pack) => pack.bodyMd.split(/\n+|(?<=\D\.) /))
    .filter((line) => line.endsWith('.'))
    .map((line) => line.replace(/^\d\. /, ''));

  test.each(packSentences.filter((line) => /^\W*(Book|Call|Contact|See|Have) /.test(line)))(
    'keeps the advice to get care: %s',
    (sentence) => {
      expect(isSafeAnswerSentence(sentence)).toBe(true);
    },
  );

  test('keeps at least 80% of their sentences', () => {
    const keptCount = packSentences.filter(isSafeAnswerSentence).length;

    expect(keptCount / packSentences.length).toBeGreaterThan(0.8);
  });
});
