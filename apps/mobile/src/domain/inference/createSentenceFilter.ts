interface SentenceFilter {
  appendText(textDelta: string): void;
  /** Call when the model has finished. An unfinished last sentence is dropped. */
  finishText(): void;
  /** The sentences accepted so far, as plain text. */
  getText(): string;
}

export interface SentenceFilterOptions {
  isAccepted: (sentence: string) => boolean;
  onTextChange: (text: string) => void;
}

const LIST_MARKER_PATTERN = /^\s*(?:[-*+•]|\d{1,2}[.)])\s+/;
const TERMINATOR_PATTERN = /[.!?]["”’')*_]*$/;

/** A line break, or a terminator and a space unless the period ends an abbreviation or a list number. */
const BOUNDARY_PATTERN =
  /\n|(?<!\b(?:e\.g|i\.e|dr|vs|approx|u\.s|a\.m|p\.m)|^[\s*]*\d{1,2}|\.)[.!?]["”’')*_]* +(?=\S)/i;

function removeMarkdown(text: string): string {
  return text
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/<\/?[a-z|][^>]*>|^\s*(?:#+|>)|[*_`~]/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits streamed model output into sentences, and keeps those that `isAccepted` allows. */
export function createSentenceFilter({
  isAccepted,
  onTextChange,
}: SentenceFilterOptions): SentenceFilter {
  let pendingText = '';
  let acceptedText = '';
  let separator = '';
  let isInListItem = false;
  /** The line that introduces a list. It is checked with each item, and shown with the first accepted one. */
  let leadIn: { text: string; isShown: boolean } | null = null;

  function showSentence(sentence: string): void {
    acceptedText += acceptedText === '' ? sentence : separator + sentence;
    separator = ' ';
  }

  function checkSentence(rawSentence: string): void {
    const plainText = removeMarkdown(rawSentence.replace(LIST_MARKER_PATTERN, ''));
    const sentence = plainText.replace(LIST_MARKER_PATTERN, '');
    if (sentence === '') return;
    isInListItem ||= LIST_MARKER_PATTERN.test(rawSentence) || sentence !== plainText;
    if (!isInListItem && leadIn?.isShown) leadIn = null;
    if (sentence.endsWith(':')) {
      leadIn = { text: sentence, isShown: false };
      return;
    }
    if (!isAccepted(leadIn ? `${leadIn.text.slice(0, -1)} ${sentence}` : sentence)) return;

    if (leadIn && !leadIn.isShown) {
      showSentence(leadIn.text);
      leadIn.isShown = true;
      separator = '\n';
    }
    showSentence(isInListItem && separator !== ' ' ? `• ${sentence}` : sentence);
    onTextChange(acceptedText);
  }

  function endLine(isBlank: boolean): void {
    separator = isBlank || separator === '\n\n' ? '\n\n' : '\n';
    isInListItem = false;
  }

  return {
    appendText(textDelta) {
      pendingText += textDelta;
      for (
        let match = BOUNDARY_PATTERN.exec(pendingText);
        match;
        match = BOUNDARY_PATTERN.exec(pendingText)
      ) {
        const rawSentence = pendingText.slice(0, match.index + match[0].length);
        pendingText = pendingText.slice(rawSentence.length);
        checkSentence(rawSentence);
        if (match[0] === '\n') endLine(rawSentence.trim() === '');
      }
    },
    finishText() {
      // A sentence cut by the token limit can mean the opposite: "Wait for it to heal" before "only if".
      if (TERMINATOR_PATTERN.test(pendingText.trimEnd()) || LIST_MARKER_PATTERN.test(pendingText)) {
        checkSentence(pendingText);
      }
      pendingText = '';
    },
    getText: () => acceptedText,
  };
}
