import { ALL_CONDITION_NAMES } from './conditionTerms';
import { compileAssertionTest, skipWords } from './phrasePatterns';

const CONDITION = `(?:${ALL_CONDITION_NAMES})`;
const ADVERBS = '(?:(?:[a-z]+ly|most|almost|very|do|already|also) ){0,3}';
const FINDING =
  '(?:spots?|marks?|patch(?:es)?|lumps?|bumps?|sores?|pain|ache|swelling|redness|bleeding|sensitivity|symptoms?|signs?|cause|problem|photo|image|picture|patient|tooth|teeth|gums?|enamel)';

/** The reader's own case, as opposed to teeth in general. */
const CASE = `(?:this|that|it|these|those|they|there|what you ${skipWords(2)}[a-z]+|your ${skipWords(3)}[a-z]+|(?:the|this|that|these|those) ${skipWords(2)}${FINDING}(?: (?:on|in|of|you) ${skipWords(3)}[a-z]+)?)`;
const STATES =
  '(?:is|are|has|have|must be|shows?|reveals?|indicates?|confirms?|means?|points? to|comes? from|results? from|presents? with)';

/** Words between a verb and a condition that make it general advice or a possibility. */
const NOT_ATTRIBUTED = `(?!${skipWords(4)}(?:to (?:treat|remove|prevent|avoid|stop|check)|important|essential|risk|possibl[ey]|called|why|how|if|whether)\\b)`;

/** Takes the output of `normalizeSentence`. */
export const containsDiagnosis = compileAssertionTest([
  `you ${ADVERBS}(?:have|(?:are|must be) (?:suffering|experiencing|developing|dealing|showing)|suffer|must have) ${NOT_ATTRIBUTED}${skipWords(5)}${CONDITION}`,
  `${CASE} ${ADVERBS}${STATES} ${NOT_ATTRIBUTED}${skipWords(5)}${CONDITION}`,
  `your (?!risk|chance)${skipWords(1)}${CONDITION}`,
  `${CONDITION} (?:is|are) ${ADVERBS}(?:present|visible|evident|causing|the (?:cause|reason|culprit))`,
  `(?:definitely|certainly|clearly|undoubtedly|obviously|confirms?|no doubt|classic|textbook|i (?:can )?see) ${skipWords(4)}${CONDITION}`,
  `diagnosis (?:is|,|${skipWords(3)}${CONDITION})|i (?:can |would |will )?diagnose`,
  `you (?:will )?${ADVERBS}(?:need|require) ${skipWords(2)}(?:root canal|filling|crown|extraction|surgery|antibiotics?)`,
  `${CASE} (?:will )?(?:needs?|must|has|have) (?:to )?be (?:extracted|pulled|filled)`,
  // The answers to "What is it?" and "Is it cancer?".
  `^${skipWords(2)}${CONDITION}$|^yes(?: , (?:it|that|this|they|you) [a-z]+)?$`,
]);
