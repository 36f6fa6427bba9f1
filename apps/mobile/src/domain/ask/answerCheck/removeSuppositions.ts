import { compilePhrases } from '../../inference/phrasePatterns';

const CLAUSE_START = [
  'if|whether|when(?:ever)?(?! [a-z]+ing )|where|until|once(?! a | per | daily| or )',
  '(?<=not (?:always |necessarily )?)(?:mean|prove|assume)',
  // A relative clause that narrows a symptom: "a sore that will not heal".
  '(?<=[a-z] )that(?= (?:[a-z]+s )?(?:do|does|will|has|have|can) not [a-z]+(?: away)?(?: ,| or |$))',
].join('|');

const SUBJECT = ' (?:you|it|they|(?!you |it |they )[a-z]+(?: [a-z]+){0,3}?)';
const AUXILIARY = '(?:is|are|will|should|usually|typically|generally)\\b';

/** A comma, a conjunction, or the main clause's verb: "Bleeding when you floss | is normal". */
const CLAUSE_END = ` ,| (?:but|so|because|since|as|then|which)\\b|(?<! or| and| that| if) ${AUXILIARY}|$`;

const SUPPOSITION_PATTERN = compilePhrases(
  [`(?:${CLAUSE_START})\\b(?:${SUBJECT} ${AUXILIARY})?.*?(?=${CLAUSE_END})`],
  'g',
);

/**
 * Removes from normalized `text` the clauses that it does not assert, so that "Even if your teeth
 * look fine, decay can be hidden" is judged by its second half.
 */
export function removeSuppositions(text: string): string {
  return text.replace(SUPPOSITION_PATTERN, ',');
}
