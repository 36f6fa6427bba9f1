import { ALL_CONDITION_NAMES } from './conditionTerms';
import { assertsPhrase, compilePhrases, skipWords } from './phrasePatterns';

const CONDITION = `(?:${ALL_CONDITION_NAMES})`;
const CERTAINTY = '(?:(?:[a-z]+ly|most|almost|very|do|already|also) ){0,3}';

/** Attributes a condition to the reader or to what the reader described. */
const DIAGNOSIS_PATTERN = compilePhrases([
  `you ${CERTAINTY}(?:have|are (?:suffering|experiencing|developing|dealing)|suffer) ${skipWords(5)}${CONDITION}`,
  `(?:this|that|it|these|those|they) ${CERTAINTY}(?:is|are|must be) ${CERTAINTY}(?:an? )?${skipWords(2)}${CONDITION}`,
  `your ${skipWords(3)}(?:is|are|has|have|shows?|indicates?|confirms?|means?) ${skipWords(4)}${CONDITION}`,
  `(?:definitely|certainly|clearly|undoubtedly|confirms?|no doubt) ${skipWords(4)}${CONDITION}`,
  '(?:the|my|your) diagnosis is|i (?:can |would )?diagnose',
]);

/** `text` is the output of `normalizeSentence`. */
export function containsDiagnosis(text: string): boolean {
  return assertsPhrase(text, DIAGNOSIS_PATTERN);
}
