import { compilePhrases, skipWords } from './phrasePatterns';

const CLAUSE_START = '(?:^|(?<=, |but |so |chances are |i think |i believe ))';

/** The reader's own mouth or symptom. */
const SUBJECT = `(?:your (?!dentist|doctor|pharmacist|hygienist|dental|best)${skipWords(4)}|(?:this|that|these|those) (?!evidence|advice)${skipWords(5)}|(?:it|everything) |an? ${skipWords(3)}like (?:this|that|yours) )`;
const LINKING_VERB = '(?:is|are|(?:look|seem|appear|sound)s?)';

/** What may be said of the reader's case: a warning, a possibility, advice or an explanation. */
const ALLOWED_PREDICATE = [
  'urgent|emergency|serious|worth|important|reason|warning|not (?:normal|an? (?:diagnosis|substitute))',
  'red|puffy|swollen|yellow|brown|dark|chipped|sore|painful|bleeding|growing|worse',
  'possible|may|might|could',
  '(?:best|better|good|idea|wise|helpful|easy|hard|difficult|time|essential|crucial|recommended|advisable|way) (?:not )?(?:to|that|for)',
  'called|known as|why|because|made|caused|formed|general',
].join('|');

const VERDICT_PATTERN = compilePhrases([
  `${CLAUSE_START}${SUBJECT}${LINKING_VERB} (?!${skipWords(4)}(?:${ALLOWED_PREDICATE})\\b)[a-z]+`,
  '^(?:sounds|looks|seems) like',
  'i (?:do not |can not )?(?:see|notice|find) (?:no|nothing|any\\w*)',
]);

/**
 * Whether `text` judges the reader's own case, which no text model has seen. The words for "fine"
 * cannot all be listed, so every such judgment counts unless its predicate is an allowed one.
 */
export function containsVerdict(text: string): boolean {
  return VERDICT_PATTERN.test(text);
}
