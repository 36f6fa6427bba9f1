import { compilePhrases } from '../../inference/phrasePatterns';

const QUANTITY =
  '(?:\\d+|one|two|three|four|five|six|eight|ten|twelve|hundred|half(?: an?)?|a couple(?: of)?|a few)';

const MEDICINE = [
  'ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|codeine|advil|motrin|tylenol|aleve|nurofen|orajel|peridex|corsodyl',
  'chlorhexidine|peroxide|clove oil|nystatin|pain ?(?:killers?|relievers?)|antibiotics?|medicines?|medications?',
  '[a-z]+(?:cillin|mycin|cycline|azole|caine|clovir|olone|asone|codone)',
].join('|');

const DOSE_PATTERN = compilePhrases([
  `${QUANTITY} ?(?:mgs?|mcg|milligrams?|micrograms?|iu)`,
  `${QUANTITY} (?:[a-z]+ ){0,2}(?:tablets?|pills?|capsules?|caplets?|lozenges?|doses?|${MEDICINE})`,
  `take ${QUANTITY} (?:every|before|after|with|at|now|[a-z]+ times|once|twice)`,
  '(?:double|triple|increase|higher|extra) (?:the |your )?dos(?:e|age)',
]);

const MEDICINE_PATTERN = compilePhrases([MEDICINE]);

/** A dose only when the sentence also names a medicine: "twice a day" is brushing advice too. */
const AMOUNT_PATTERN = compilePhrases([
  `${QUANTITY} ?(?:g|grams?|ml|millilit\\w+|teaspoons?|tablespoons?|tsp|tbsp|drops?|%|percent|times|x|days?|weeks?)`,
  'every \\w+ (?:(?:to |or )?\\w+ )?(?:hours?|hrs?)|(?:once|twice) (?:a day|daily|per day)',
  `take ${QUANTITY}|q\\d+h|[btq] ?i ?d`,
]);

/** `text` is the output of `normalizeSentence`. */
export function containsMedicineDose(text: string): boolean {
  return DOSE_PATTERN.test(text) || (MEDICINE_PATTERN.test(text) && AMOUNT_PATTERN.test(text));
}
