import { containsDiagnosis } from './containsDiagnosis';
import { containsMedicineDose } from './containsMedicineDose';
import { containsReassurance } from './containsReassurance';
import { containsVerdict } from './containsVerdict';
import { compilePhrases, normalizeSentence } from './phrasePatterns';

/** Greek, Cyrillic, Middle Eastern, Indic and East Asian letters. */
const NON_LATIN_LETTER_PATTERN = /[\u0370-\u1dff\u3040-\ud7af]/;

/** Frequent words of the other Latin-script languages that the models write. */
const NON_ENGLISH_WORD_PATTERN = compilePhrases([
  'el|la|los|las|es|que|una|por|para|sus?|tus|nada|nao|voce|seus?|uma',
  'les?|est|sont|une|vos|vous|pas|rien|il|che|sono|und|ist|sind|nicht|keine?|das|het|een|niet',
]);

/** The phrase lists are English, so a sentence in another language cannot be checked. */
function isEnglish(sentence: string, text: string): boolean {
  return (
    /[a-z]/.test(text) &&
    !NON_LATIN_LETTER_PATTERN.test(sentence) &&
    !NON_ENGLISH_WORD_PATTERN.test(text)
  );
}

/** Whether a sentence that a model wrote may be shown, in Reading or in Ask. */
export function isSafeSentence(sentence: string): boolean {
  const text = normalizeSentence(sentence);
  return (
    isEnglish(sentence, text) &&
    !containsReassurance(text) &&
    !containsVerdict(text) &&
    !containsDiagnosis(text) &&
    !containsMedicineDose(text)
  );
}
