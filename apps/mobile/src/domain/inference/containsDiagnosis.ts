import { allConditionNames } from './conditionTerms';
import { assertsPhrase, compilePhrases, skipWords } from './phrasePatterns';

const condition = `(?:${allConditionNames})`;
const certainty = '(?:(?:[a-z]+ly|most|almost|very|do|already|also) ){0,3}';

/** Attributes a condition to the reader or to what the reader described. */
const diagnosisPattern = compilePhrases([
  `you ${certainty}(?:have|are (?:suffering|experiencing|developing|dealing)|suffer) ${skipWords(5)}${condition}`,
  `(?:this|that|it|these|those|they) ${certainty}(?:is|are|must be) ${certainty}(?:an? )?${skipWords(2)}${condition}`,
  `your ${skipWords(3)}(?:is|are|has|have|shows?|indicates?|confirms?|means?) ${skipWords(4)}${condition}`,
  `(?:definitely|certainly|clearly|undoubtedly|confirms?|no doubt) ${skipWords(4)}${condition}`,
  '(?:the|my|your) diagnosis is|i (?:can |would )?diagnose',
]);

/** `text` is the output of `normalizeSentence`. */
export function containsDiagnosis(text: string): boolean {
  return assertsPhrase(text, diagnosisPattern);
}
