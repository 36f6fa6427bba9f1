import { compilePhrases } from './phrasePatterns';

const QUANTITY =
  '(?:\\d+|one|two|three|four|five|six|eight|ten|twelve|hundred|half(?: an?)?|a couple of)';

const DOSE_PATTERN = compilePhrases([
  `${QUANTITY} ?(?:mgs?|mcg|milligrams?|micrograms?|iu)`,
  `${QUANTITY} (?:[a-z]+ ){0,2}(?:tablets?|pills?|capsules?|caplets?|lozenges?|doses?)`,
]);

const MEDICINE_PATTERN = compilePhrases([
  'ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|codeine|advil|motrin|tylenol|aleve|orajel',
  'chlorhexidine|peroxide|clove oil|nystatin|pain ?(?:killers?|relievers?)|antibiotics?|medicines?|medications?',
  '[a-z]+(?:cillin|mycin|cycline|azole|caine|clovir|olone|asone)',
]);

/** A dose only when the sentence also names a medicine: "twice a day" is brushing advice too. */
const AMOUNT_PATTERN = compilePhrases([
  `${QUANTITY} ?(?:g|grams?|ml|millilit\\w+|teaspoons?|tablespoons?|tsp|tbsp|drops?|%|percent|times|x)`,
  'every \\w+ (?:(?:to |or )?\\w+ )?hours?|(?:once|twice) (?:a day|daily|per day)',
  `for ${QUANTITY} (?:(?:to |or )?\\w+ )?days|take ${QUANTITY}`,
]);

/** `text` is the output of `normalizeSentence`. */
export function containsMedicineDose(text: string): boolean {
  return DOSE_PATTERN.test(text) || (MEDICINE_PATTERN.test(text) && AMOUNT_PATTERN.test(text));
}
