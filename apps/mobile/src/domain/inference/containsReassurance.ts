import { ALL_CONDITION_NAMES } from './conditionTerms';
import { assertsPhrase, compilePhrases, skipWords } from './phrasePatterns';

const NEGATION = '(?:no|not|nothing|never|none|without|hardly|little)';
const DEGREE =
  '(?:(?:[a-z]+ly|very|quite|pretty|all|both|just|still|also|often|overall|otherwise|always|almost|to be|be|an?|like|nice and|clean and|pink and|strong and) ){0,4}';
const LINKING_VERB = '(?:is|are|am|was|were|be|(?:look|appear|seem|sound|remain)(?:s|ed|ing)?)';
const PROBLEM = `(?:${ALL_CONDITION_NAMES}|problems?|issues?|concerns?|abnormalit\\w+|damage|trouble)`;
const PROFESSIONAL_CARE =
  '(?:dentist|doctor|dental|medical|professional|treatment|appointment|visit|check ?up|checked|treated|seen|attention|action|follow up)';

/** Tells the reader to stop worrying or to do without care. No condition makes that safe. */
const DISMISSAL_PATTERN = compilePhrases([
  `${NEGATION} ${skipWords(5)}(?:worr\\w+|concern(?:s|ed|ing)?|alarm\\w*|panic|fret|afraid)`,
  '(?:rest (?:assured|easy)|good news|all clear|clean bill of health|no big deal|not a big deal)',
  `(?:no|not) ${skipWords(2)}(?:need|reason|necessary|have|rush|hurry) ${skipWords(4)}${PROFESSIONAL_CARE}`,
  `not (?:require|warrant)s? ${skipWords(3)}${PROFESSIONAL_CARE}`,
  `no ${skipWords(2)}${PROFESSIONAL_CARE} ${skipWords(2)}(?:needed|necessary|required)`,
  `${PROFESSIONAL_CARE} ${skipWords(2)}(?:not ${skipWords(1)}(?:needed|necessary|required)|unnecessary)`,
  `can (?:safely )?(?:ignore|skip ${skipWords(2)}${PROFESSIONAL_CARE})|safe to (?:ignore|wait)`,
  'keep (?:up the (?:good|great)|doing what you)',
]);

/** Declares health, harmlessness or the absence of a problem. */
const ALL_CLEAR_PATTERN = compilePhrases([
  `${LINKING_VERB} ${DEGREE}(?:healthy|fine|normal|ok|okay|alright|all right|harmless|benign|minor|cosmetic|unremarkable|intact)`,
  `(?:look|appear|seem)(?:s|ed|ing)? ${DEGREE}(?:good|great|clean|perfect|excellent|clear)`,
  `in ${DEGREE}(?:good|great|excellent|perfect) (?:shape|condition|health|order)`,
  `(?:you have|shows?|see) ${DEGREE}(?:healthy|normal|great|perfect|excellent|good)`,
  `(?:is |are |does |do )?(?:not|nothing|rarely|seldom|unlikely) ${skipWords(4)}(?:serious|dangerous|harmful|urgent|emergency|wrong|unusual|abnormal|suspicious)`,
  `(?:is|are) ${DEGREE}(?:not|unlikely) ${skipWords(4)}${PROBLEM}`,
  `(?:you )?(?:do|does) not (?:have|see|show|find|notice|look like|sound like|appear to|seem to) ${skipWords(3)}${PROBLEM}`,
  `(?:there (?:is|are) |you have )?no ${skipWords(2)}(?:signs?|evidence|indications?) of`,
  `(?:(?:is|are|have|has|shows?|see|found) no|free (?:of|from)) ${skipWords(2)}${PROBLEM}`,
  `(?:will|should) ${DEGREE}(?:heal|go away|clear up|resolve|pass|disappear|get better)`,
]);

/** `text` is the output of `normalizeSentence`. */
export function containsReassurance(text: string): boolean {
  return DISMISSAL_PATTERN.test(text) || assertsPhrase(text, ALL_CLEAR_PATTERN);
}
