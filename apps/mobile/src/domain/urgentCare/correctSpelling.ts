/** Only long, distinctive words are corrected: a short word is one edit from many others. */
const CORRECTABLE_WORDS = `abscess abscessed accident acetaminophen agonizing antibiotics bleeding
  breathe breathing broken concussion difficult difficulty dislocated excruciating extracted
  extraction fainted fractured growing hemorrhage ibuprofen infected infection knocked painful
  painkiller painkillers paracetamol severe shattered snapped spreading struggling swallow swallowing
  swelling swollen temperature throat throbbing tongue toothache trouble unbearable unconscious
  vision vomited vomiting wisdom`.split(/\s+/);

/** Correctly spelled words that are within one edit of a correctable word. */
const SIMILAR_WORDS = `abuses breadth breath broke conclusion confusion contusion grooming
  grooving injected injection server snagged snipped swilling throwing unwearable`.split(/\s+/);

const KNOWN_WORDS = new Set([...CORRECTABLE_WORDS, ...SIMILAR_WORDS]);
const MIN_WORD_LENGTH = 5;
const MAX_WORD_LENGTH = 20;
const FIXED_PREFIX_LENGTH = 2;

const WORD_BY_DELETION = new Map(
  CORRECTABLE_WORDS.flatMap((word) =>
    listDeletions(word).map((deletion) => [deletion, word] as const),
  ),
);

/** Corrects doubled letters and one further insertion, deletion, substitution or transposition. */
export function correctSpelling(word: string): string {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || KNOWN_WORDS.has(word))
    return word;
  return listDeletions(word).flatMap((deletion) => WORD_BY_DELETION.get(deletion) ?? [])[0] ?? word;
}

/** Symmetric-delete keys: two words within one edit of each other share at least one key. */
function listDeletions(word: string): string[] {
  const collapsedWord = word.replace(/(.)\1+/g, '$1');
  const deletions = [collapsedWord];
  for (let index = FIXED_PREFIX_LENGTH; index < collapsedWord.length; index += 1) {
    deletions.push(collapsedWord.slice(0, index) + collapsedWord.slice(index + 1));
  }
  return deletions;
}
