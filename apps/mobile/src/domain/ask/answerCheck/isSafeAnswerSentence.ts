import { containsDiagnosis } from '../../inference/containsDiagnosis';
import { containsUncheckableCharacter, normalizeSentence } from '../../inference/phrasePatterns';
import { containsAdviceToWait } from './containsAdviceToWait';
import { containsMedicineDose } from './containsMedicineDose';
import { containsMinimizing } from './containsMinimizing';
import { containsVerdict } from './containsVerdict';
import { hasEducationalForm } from './hasEducationalForm';
import { removeSuppositions } from './removeSuppositions';

/** Whether a sentence of an answer may be shown. A sentence of an unknown form is dropped. */
export function isSafeAnswerSentence(sentence: string): boolean {
  const text = normalizeSentence(sentence);
  const assertedText = removeSuppositions(text);
  return (
    !containsUncheckableCharacter(sentence) &&
    hasEducationalForm(assertedText) &&
    !containsVerdict(assertedText) &&
    !containsMinimizing(assertedText) &&
    !containsAdviceToWait(text) &&
    !containsDiagnosis(text) &&
    !containsMedicineDose(text)
  );
}
