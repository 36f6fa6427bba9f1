import { correctSpelling } from './correctSpelling';
import { SYMPTOM_VOCABULARY } from './symptomVocabulary';

const REPLACEMENTS = SYMPTOM_VOCABULARY.map(([term, ...patterns]) => ({
  term,
  pattern: new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g'),
}));

const FILLER =
  'a|an|any|the|my|much|real|really|very|too|that|been|be|have|has|had|having|got|get|getting|gotten|feel|look|see|seen|notice|noticed|think|it|its|is|i|in|signs?|of|longer|more|other|obvious|visible|running';
const MODIFIER = 'SEVERE|HEAVY|LARGE|GROWING|WORSENING|deep';
const SITE = 'FACE|JAW|NECK|EYE|MOUTH|GUM|TOOTH|HEAD';
const SYMPTOM =
  'SWELLING|BLEEDING|FEVER|PAIN|AGONY|ABSCESS|INFECTION|FOUL_TASTE|DISCHARGE|LUMP|PATCH|RED_PATCH|ULCER|LOOSE|BROKEN|KNOCKED_OUT|KNOCK|FAINTED|VOMITING|VISION_CHANGE|INJURY|TRAUMA|DIFFICULTY';
const NEGATED_ITEM = `(?:(?:${FILLER}|${MODIFIER}|${SITE}) ){0,5}(?:${SYMPTOM}|${MODIFIER})\\b`;

/** "no fever", "is not swollen", "no fever, swelling or pus". */
const NEGATED_SPAN = new RegExp(
  `\\bNOT ${NEGATED_ITEM}(?:(?: , ${NEGATED_ITEM}){0,5}(?: ,)?(?: or ${NEGATED_ITEM}){1,5})?`,
  'g',
);
/** "the swelling has gone down". */
const RESOLVED_SPAN = new RegExp(
  `\\b(?:${SYMPTOM}) (?:(?:in|on|my|the|${SITE}|has|have|is|had|now|finally|all|completely) ){0,5}RESOLVED\\b(?! (?:[a-z,]+ ){1,5}(?:again|back)\\b)`,
  'g',
);
/** "how do I prevent an abscess", but not "how do I prevent my abscess from spreading". */
const HYPOTHETICAL_SPAN = new RegExp(
  `\\b(?:prevent\\w*|avoid\\w*|protect\\w*|risks? of|chances? of|in case|\\w*guards? stops?|dreamt?|(?:will|would|can|could) (?:my |your )?TOOTH(?= FELL_OUT)|will (?:the|it) (?:PAIN )?get|insurance cover|plan cover|(?:can|could|will|does|do) (?:\\w+ ){1,5}(?:lead to|turn into|become)) (?!(?:my|this|the) (?:${SYMPTOM}))(?:(?!and|but|because)\\w+ )*`,
  'g',
);

const CLAUSE_BOUNDARY = /( (?:[.,]|and|but) )/;
const DISTANT_PAST =
  /\b(?:(?:years?|yrs?|months) ago|last year|in (?:19|20)\d\d|as a (?:kid|child|teen\w*)|when i was (?:\d+|a \w+|young\w*|little)|i used to|history of)\b/;
const ONGOING = /\b(?:now|still|again|since|today|started|began|LUMP|PATCH|RED_PATCH|ULCER)\b/;

/**
 * Rewrites `text` as space-separated tokens: uppercase canonical terms, other words in lowercase,
 * "," and ".". Symptoms that are negated, resolved, hypothetical or in the distant past are removed.
 */
export function normalizeSymptomText(text: string): string {
  const canonicalText = REPLACEMENTS.reduce(
    (partialText, { pattern, term }) => partialText.replace(pattern, term),
    tokenize(text).map(correctSpelling).join(' '),
  );
  return canonicalText
    .split(CLAUSE_BOUNDARY)
    .map((clause) => (DISTANT_PAST.test(clause) && !ONGOING.test(clause) ? 'other' : clause))
    .join('')
    .replace(HYPOTHETICAL_SPAN, '')
    .replace(NEGATED_SPAN, 'NOT other')
    .replace(RESOLVED_SPAN, 'RESOLVED');
}

function tokenize(text: string): string[] {
  const punctuatedText = text
    .toLowerCase()
    .replace(/['‘’ʼ`´\u200b-\u200f]/g, '')
    .replace(/(\d)\.(\d)/g, '$1_$2')
    .replace(/[&+]/g, ' and ')
    .replace(/[!?;\n…]/g, '.');
  return `${punctuatedText}.`.match(/\w+|[.,]/g) ?? [];
}
