import {
  ALL_CONDITION_NAMES,
  OTHER_CONDITION_NAMES,
  TERMS_BY_CONDITION_CODE,
  type ConditionCode,
} from '../inference/conditionTerms';
import { isSafeSentence } from '../inference/isSafeSentence';
import { compilePhrases, normalizeSentence, skipWords } from '../inference/phrasePatterns';

const CONDITION_PATTERN = compilePhrases([ALL_CONDITION_NAMES]);
const HEDGE_PATTERN = compilePhrases([
  'may|might|could|can(?! (?:not|see|be seen|confirm))|possibl[ey]|perhaps|sometimes|whether|if',
]);

/** The text model knows only what was noticed, so it has no basis to call anything absent or healthy. */
const ABSENCE_PATTERN = compilePhrases([
  'no|none|nothing|neither|without|absen(?:t|ce)|free|healthy|normal|otherwise|the rest',
  `not ${skipWords(2)}(?:see|seen|show|shown|visible|present|appear|seem|look|notice|noticed|detect|detected|find|found|observed?|any)`,
  '(?:is|are|was|were) not(?! (?:a diagnosis|a substitute|certain|possible|able))',
]);

const OTHER_CONDITION_PATTERN = compilePhrases([OTHER_CONDITION_NAMES]);

const TERM_PATTERNS = Object.entries(TERMS_BY_CONDITION_CODE).map(
  ([code, { names, appearances }]) => ({
    code,
    pattern: compilePhrases(appearances ? [names, appearances] : [names]),
  }),
);

function namesDisallowedCondition(text: string, allowedCodes: readonly string[]): boolean {
  return (
    OTHER_CONDITION_PATTERN.test(text) ||
    TERM_PATTERNS.some(({ code, pattern }) => !allowedCodes.includes(code) && pattern.test(text))
  );
}

/** The sentence check of a reading: a condition must be in `allowedCodes`, and named as a possibility. */
export function isSafeDescriptionSentence(
  sentence: string,
  allowedCodes: readonly ConditionCode[],
): boolean {
  const text = normalizeSentence(sentence);
  return (
    isSafeSentence(sentence) &&
    !ABSENCE_PATTERN.test(text) &&
    !namesDisallowedCondition(text, allowedCodes) &&
    (!CONDITION_PATTERN.test(text) || HEDGE_PATTERN.test(text))
  );
}
