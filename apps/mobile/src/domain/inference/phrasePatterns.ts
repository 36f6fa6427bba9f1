/** Lowercases `sentence`, expands contractions and reduces it to words, digits and clause marks. */
export function normalizeSentence(sentence: string): string {
  return sentence
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/\bcan'?t\b|\bcannot\b/g, 'can not')
    .replace(/\bwon'?t\b/g, 'will not')
    .replace(/\b(do|does|did|is|are|was|were|has|have|should|would|could|need)n'?t\b/g, '$1 not')
    .replace(/'re\b/g, ' are')
    .replace(/'ve\b/g, ' have')
    .replace(/'ll\b/g, ' will')
    .replace(/'d\b/g, ' would')
    .replace(/'m\b/g, ' am')
    .replace(/\b(it|that|there|here|what|everything|nothing|all)'s\b/g, '$1 is')
    .replace(/[;:()—]|\s[-–]\s/g, ',')
    .replace(/[^a-z0-9,%]+/g, ' ')
    .replace(/\s*,[\s,]*/g, ' , ')
    .replace(/^[\s,]+|[\s,]+$/g, '');
}

/** Compiles regular expression sources into one pattern that matches any of them as whole words. */
export function compilePhrases(sources: readonly string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})(?![a-z])`, flags);
}

/** A source that matches up to `maxWordCount` words of one clause, each with its trailing space. */
export function skipWords(maxWordCount: number): string {
  return `(?:[a-z0-9%]+ ){0,${maxWordCount}}`;
}

/** Ends the text before a phrase that is supposed or doubted: "even if your gums". */
const SUPPOSITION_PREFIX = new RegExp(
  '\\b(?:if|whether|unless|when|once|until|not (?:always |necessarily )?(?:mean|assume|prove)|' +
    'not (?:tell|say|confirm|know|show)(?: you)?|(?:make|be) sure|ensure)(?: that)? ' +
    '(?:(?:you|they) (?:think|suspect) (?:that )?)?' +
    '(?:(?:your|the|an?) [a-z]+ (?:and [a-z]+ )?|(?:it|they|this|that|you|there|everything) )?' +
    '(?:(?:is|are|looks?|seems?|feels?) )?$',
);

/** Ends the text before a phrase that is denied: "will not", "is never". */
const DENIAL_PREFIX = /\b(?:not|never) (?:(?:always|usually|necessarily|simply|be|an?) ){0,2}$/;

/** Returns a test of whether a text states one of the phrases as a fact: neither supposed nor denied. */
export function compileAssertionTest(sources: readonly string[]): (text: string) => boolean {
  const pattern = compilePhrases(sources, 'g');
  return (text) =>
    [...text.matchAll(pattern)].some((match) => {
      const precedingText = text.slice(0, match.index);
      return !SUPPOSITION_PREFIX.test(precedingText) && !DENIAL_PREFIX.test(precedingText);
    });
}

/** Non-Latin letters, symbols and emoji carry meaning that `normalizeSentence` discards. */
export function containsUncheckableCharacter(sentence: string): boolean {
  return /[\u0370-\u1dff\u2300-\udbff]/.test(sentence);
}
