import { compileAssertionTest, skipWords } from '../../inference/phrasePatterns';

const CARE =
  '(?:dentists?|doctors?|dental|emergency|professional|treatment|appointments?|visits?|check ?ups?)';

const POSTPONEMENT_PHRASES = [
  '(?<!while you |shorter )wait(?! \\d+ minutes| before)|postpon\\w+|(?:put|hold) (?:it )?off(?! eating)|unless|only (?:if|when)|as long as',
  'monitor\\w*|watch(?:ed)?(?! for| out)|eye on|(?:leave|give) it|ignore|forget|patien(?:ce|t)',
  `next ${skipWords(2)}(?:${CARE}|cleaning)|(?:needs?|takes?|of|another) time(?! of day| in the sun)|^time|when (?:you get around|convenient)`,
];

const SUBSTITUTION_PHRASES = [
  `(?:skip|cancel|avoid|replaces?|instead of|rather than|save) ${skipWords(4)}${CARE}`,
  `(?:treat|manag|handl|fix)\\w* ${skipWords(3)}(?:at home|yourself)`,
];

/** Whether normalized text advises postponing care, or doing something else in its place. */
export const containsAdviceToWait = compileAssertionTest([
  ...POSTPONEMENT_PHRASES,
  ...SUBSTITUTION_PHRASES,
]);
