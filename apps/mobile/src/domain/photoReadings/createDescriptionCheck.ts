import type { VisionLabel } from '../../database/schema/photoReadings';
import { ALL_CONDITION_NAMES, NAMES_BY_CONDITION_CODE } from '../inference/conditionTerms';
import { containsDiagnosis } from '../inference/containsDiagnosis';
import {
  compilePhrases,
  containsUncheckableCharacter,
  normalizeSentence,
} from '../inference/phrasePatterns';
import { GENERAL_VOCABULARY, VOCABULARY_BY_LABEL } from './descriptionVocabulary';
import { describeSoftTissueFindings, LABEL_DEFINITIONS } from './visionLabels';

const CLAUSE_BOUNDARY_PATTERN = /,|\b(?:and|or|but|(?:along )?with|as well as)\b/;
const CONDITION_PATTERN = compilePhrases([ALL_CONDITION_NAMES]);
const HEDGE_PATTERN = compilePhrases([
  'may|might|could|can(?! (?:see|be seen|confirm))|possibl[ey]|perhaps|sometimes',
]);

function compileVocabulary(label: VisionLabel, areConditionsAllowed: boolean): RegExp {
  const conditionCodes = areConditionsAllowed ? LABEL_DEFINITIONS[label].conditionCodes : [];
  const entries = [
    ...GENERAL_VOCABULARY,
    VOCABULARY_BY_LABEL[label],
    ...conditionCodes.map((code) => NAMES_BY_CONDITION_CODE[code]),
  ];
  return new RegExp(`^(?: *\\b(?:${entries.join('|')})\\b)* *$`);
}

function statesConditionAsFact(text: string): boolean {
  return CONDITION_PATTERN.test(text) && (!HEDGE_PATTERN.test(text) || containsDiagnosis(text));
}

/**
 * Returns the sentence check of a reading. Each clause must consist of the vocabulary of one label,
 * so that no finding is explained away as another: "The dark spot may be a stain."
 */
export function createDescriptionCheck(
  labels: readonly VisionLabel[],
): (sentence: string) => boolean {
  // Beside a sore, patch or lump, "This may be gingivitis" would read as its explanation.
  const areConditionsAllowed = describeSoftTissueFindings(labels) === null;
  const vocabularies = labels.map((label) => compileVocabulary(label, areConditionsAllowed));
  const isWithinVocabulary = (clause: string): boolean =>
    vocabularies.some((vocabulary) => vocabulary.test(clause));

  return (sentence) => {
    const text = normalizeSentence(sentence);
    return (
      text !== '' &&
      !containsUncheckableCharacter(sentence) &&
      text.split(CLAUSE_BOUNDARY_PATTERN).every(isWithinVocabulary) &&
      !statesConditionAsFact(text)
    );
  };
}
