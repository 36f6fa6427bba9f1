import { compilePhrases } from './phrasePatterns';

const quantity =
  '(?:\\d+|one|two|three|four|five|six|eight|ten|twelve|hundred|half(?: an?)?|a couple of)';

const dosePattern = compilePhrases([
  `${quantity} ?(?:mgs?|mcg|milligrams?|micrograms?|iu)`,
  `${quantity} (?:[a-z]+ ){0,2}(?:tablets?|pills?|capsules?|caplets?|lozenges?|doses?)`,
]);

const medicinePattern = compilePhrases([
  'ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|codeine|advil|motrin|tylenol|aleve|orajel',
  'chlorhexidine|peroxide|clove oil|nystatin|pain ?(?:killers?|relievers?)|antibiotics?|medicines?|medications?',
  '[a-z]+(?:cillin|mycin|cycline|azole|caine|clovir|olone|asone)',
]);

/** A dose only when the sentence also names a medicine: "twice a day" is brushing advice too. */
const amountPattern = compilePhrases([
  `${quantity} ?(?:g|grams?|ml|millilit\\w+|teaspoons?|tablespoons?|tsp|tbsp|drops?|%|percent|times|x)`,
  'every \\w+ (?:(?:to |or )?\\w+ )?hours?|(?:once|twice) (?:a day|daily|per day)',
  `for ${quantity} (?:(?:to |or )?\\w+ )?days|take ${quantity}`,
]);

/** `text` is the output of `normalizeSentence`. */
export function containsMedicineDose(text: string): boolean {
  return dosePattern.test(text) || (medicinePattern.test(text) && amountPattern.test(text));
}
