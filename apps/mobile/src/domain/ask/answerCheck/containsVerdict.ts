import { compilePhrases, skipWords } from '../../inference/phrasePatterns';

const LINKING_VERB =
  '(?:is|are|am|was|were|be|been|(?:seem|sound|remain)s?|(?<!\\ba |closer )(?:appear|look|feel)s?(?! (?:for|at|on|as an?|,)))';

const WARNING_PREDICATES = [
  'urgent|emergency|serious|dangerous|harmful|bad for|worse|severe|hidden|painless|not (?:normal|enough|for anyone)',
  'red|puffy|swollen|yellow|brown|black|dark|longer|loose|sore|painful|sensitive|bleeding|growing|still there',
  'cut|chipped|broken|damaged|worn|infected|inflamed|acidic|sugary|more likely|spreading|lump|ulcers?|riskier|lost',
];

const ADVICE_PREDICATES = [
  'important|essential|crucial|key|vital|worth|recommended|advised|advisable|helpful|effective|gentle|sure',
  '(?:best|better|good|idea|wise|easier|hard|difficult|time|able) (?:not )?(?:to|for)|(?:person|reason|indication) to',
  'checked|seen|examined|evaluated|assessed|treated|removed|replaced|cleaned|prevented|found|noticed|offered|used|reversed with|safest',
];

const EXPLANATION_PREDICATES = [
  'called|known as|why|because|made|caused|triggered|formed|linked|related|associated|hardened|soft|hard',
  'signs?|symptoms?|causes?|factors?|effects?|stage|layer|film|pockets?|holes?|mineral|bacteria|infection|disease|pain',
  'ways?|options?|types?|kinds?|forms?|tools?|substitute|diagnosis|general|ppm|certainty|quality',
  'gingivitis|periodontitis|cancer|sugars|bonded|link|filled|lined|covered|found in|due to|result|condition (?:that|where|in which)|inflammation|buildup',
  '(?:separate|different) problem|medicines?|fixed to|wire|manual|electric|for brushing|softer|harder|toothpaste',
  // That a disease is common is a warning. That a symptom is common is reassurance.
  '(?<=(?:disease|decay|cavities) (?:is|are) )common',
];

const ALLOWED_PREDICATE = [
  ...WARNING_PREDICATES,
  ...ADVICE_PREDICATES,
  ...EXPLANATION_PREDICATES,
].join('|');

/** Introduces a list, whose items can be anything: "Later signs are an ache and a twinge". */
const LIST_SUBJECT =
  '(?:common|early|later|warning|other) (?:signs|symptoms|triggers|possibilities|link)';

/** The user's own mouth or symptom, as opposed to a dentist or a toothbrush. */
const OWN_CASE =
  '(?:your (?!age|dentist|doctor|pharmacist|hygienist|dental|toothbrush)|what you |the (?:photo|description) )';

const VERDICT_PATTERN = compilePhrases([
  `(?<!${LIST_SUBJECT} )${LINKING_VERB}(?![a-z])(?! ${skipWords(4)}(?:${ALLOWED_PREDICATE})\\b)`,
  `^${OWN_CASE}(?!${skipWords(4)}(?:can|may|might|could|needs?|${LINKING_VERB})\\b)[a-z]+`,
  // A prediction, unless it is a warning or says what a clinician does.
  '(?<!(?:dentist|doctor|hygienist|they) )(?:will|would)(?! not| need| wash)',
  '(?<!you |dentist )should(?! not| be| have)',
  // An estimate of likelihood, or the model's opinion.
  'probably|(?<!more )likely|unlikely|chances are|odds|i(?! (?:can|do|am) not| recommend| suggest| e\\b)',
]);

/**
 * Whether `assertedText` judges or predicts, which a model that has examined nothing cannot do.
 * The words for "fine" cannot all be listed, so a linking verb needs a listed predicate.
 */
export function containsVerdict(assertedText: string): boolean {
  return VERDICT_PATTERN.test(assertedText);
}
