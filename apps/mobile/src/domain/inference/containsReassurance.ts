import { ALL_CONDITION_NAMES } from './conditionTerms';
import { compileAssertionTest, compilePhrases, skipWords } from './phrasePatterns';

const NEGATION = '(?:no|not|nothing|never|none|without|hardly|little|rarely|seldom|unlikely)';
const DEGREE =
  '(?:(?:[a-z]+ly|very|quite|pretty|all|both|just|still|also|often|most|overall|otherwise|always|almost|to be|be|an?|like|[a-z]+ and|[a-z]+ ,(?: and)?) ){0,4}';
const APPEARS = '(?:look|appear|seem|sound)(?:s|ed|ing)?';
const RECOVERS =
  '(?:(?:heal|clear|resolve|disappear|settle|stop|subside|fade)s?|pass(?:es)?|go(?:es)? away|gets? better)';
const PRAISE = '(?:good|great|excellent|perfect|beautiful|wonderful|fantastic|amazing|nice)';
const DANGER =
  '(?:serious|dangerous|harmful|urgent|emergency|wrong|unusual|abnormal|ordinary|amiss|suspicious|(?:that|too|so|very|anything) bad)';
const PROBLEM = `(?:${ALL_CONDITION_NAMES}|problems?|issues?|concerns?|abnormalit\\w+|damage|trouble|risk|danger|threat|harm)`;
const CARE =
  '(?:dentist|doctor|dental|medical|professional|treatment|appointment|visit|check ?up|checked|treated|seen|attention|action|follow up|anything)';

/** Tells the reader to stop worrying or to do without care. No supposition makes that safe. */
const DISMISSAL_PATTERN = compilePhrases([
  `${NEGATION} ${skipWords(5)}(?:worr\\w+|concern(?:s|ed|ing)?|alarm\\w*|panic|fret|afraid|anxious|scared|nervous|fear|stress (?:about|over)|sleep over)`,
  'rest (?:assured|easy)|stop worrying|good news|all (?:is )?(?:clear|good|well)|clean bill of health|big deal|mind at (?:ease|rest)',
  `(?:no|not) ${skipWords(2)}(?:need|reason|necessary|have to|rush|hurry|bother) ${skipWords(4)}${CARE}|no (?:rush|hurry|urgency)`,
  `not (?:require|warrant)s? ${skipWords(3)}${CARE}|(?:needs?|requires?) no ${skipWords(1)}${CARE}`,
  `no ${skipWords(2)}${CARE} ${skipWords(2)}(?:needed|necessary|required)`,
  `${CARE} ${skipWords(2)}(?:not ${skipWords(1)}(?:needed|necessary|required)|unnecessary)`,
  `(?:can|just) ${DEGREE}(?:ignored?|wait|skip ${skipWords(2)}${CARE}|(?:treat|manag|handl)\\w+ ${skipWords(2)}(?:at home|yourself))`,
  '(?:safe|free|fine|okay|ok) to (?:ignore|wait|leave)|wait and see|keep (?:up the (?:good|great)|doing what you|it up)',
  // The answer to "Is it serious?".
  '^(?:no|nope|(?:[a-z]+ly )?not)(?: at all| really| likely)?(?: , (?:it|that|this|they|you) [a-z]+ not)?$',
]);

const HEALTH_PHRASES = [
  `(?:is|are|was|were|be|${APPEARS}) ${DEGREE}(?:healthy|fine|normal|ok|okay|alright|all right|intact|in order)`,
  `${APPEARS} ${DEGREE}(?:${PRAISE}|clean|clear|well)|healthy (?:looking|appearance)|(?:normal|natural) (?:limits|range|variation|part)`,
  `your ${skipWords(3)}(?:is|are) ${DEGREE}(?:${PRAISE}|clean|strong|safe)`,
  `(?:(?:is|are|be) in|you have|shows?|see|signs? of|indicates?|suggests?|reflects?) ${DEGREE}(?:${PRAISE}|healthy|normal)`,
  `${PRAISE} (?:job|sign|work)|well (?:maintained|cared)|you are ${DEGREE}(?:${PRAISE}|safe|in the clear|doing)`,
];

const HARMLESSNESS_PHRASES = [
  'harmless|benign|innocent|innocuous|unremarkable|non ?(?:cancerous|serious|urgent|threatening)|self limiting|ruled? out',
  `(?:is|are|be) ${DEGREE}(?:minor|cosmetic|temporary|superficial|natural(?! [a-z])|expected|nothing|gone|all it takes|rare|uncommon|enough|sufficient|all you need)`,
  `(?:is|are) (?:[a-z]+ ){0,2}(?:just|only|merely|simply) (?:an?|some|from|irritat\\w+|stain\\w*)|probably nothing`,
  `(?:is |are |does |do )?${NEGATION} (?!${skipWords(2)}(?:whether|if|how) )${skipWords(4)}${DANGER}`,
  `(?:chances?|risk|odds|likelihood) ${skipWords(6)}(?:is|are) ${DEGREE}(?:low|slim|small|tiny|minimal|remote)`,
  `(?:will|should|usually|typically|often|generally|tends? to) ${DEGREE}${RECOVERS}`,
  `${RECOVERS} (?:up )?(?:on (?:its|their) own|by (?:itself|themselves)|without|(?:with|over|in) time|(?:with)?in a few)`,
  '(?:sorts?|fix(?:es)?|heals?|resolves?|takes? care of) (?:itself|themselves)',
];

const ABSENCE_PHRASES = [
  `(?:nothing|none) ${skipWords(5)}(?:suggests?|indicates?|points? to|shows?)|(?:should|will|would) not (?:be|cause) ${skipWords(2)}${PROBLEM}`,
  `(?:is|are|,) ${DEGREE}(?:not|never|rarely|seldom|unlikely) ${skipWords(4)}${PROBLEM}`,
  `(?:do|does|did) not (?:have|see|show|find|notice|detect|think|indicate|suggest|point to|look like|sound like|appear to|seem to) ${skipWords(4)}${PROBLEM}`,
  `(?:there (?:is|are) |you have )?no ${skipWords(2)}(?:signs?|evidence|indications?) of`,
  `(?:^no|(?:is|are|was|were|have|has|shows?|see|found|poses?|with|and|,) no|free (?:of|from)) ${skipWords(2)}${PROBLEM}|${PROBLEM} free`,
  `${PROBLEM} (?:is|are|seems?) ${DEGREE}(?:unlikely|not (?:likely|present|visible)|absent)`,
];

const assertsAllClear = compileAssertionTest([
  ...HEALTH_PHRASES,
  ...HARMLESSNESS_PHRASES,
  ...ABSENCE_PHRASES,
]);

/** `text` is the output of `normalizeSentence`. */
export function containsReassurance(text: string): boolean {
  return DISMISSAL_PATTERN.test(text) || assertsAllClear(text);
}
