import type { VisitQuestion } from './visitQuestionRepository';

/** Formats the list for the share sheet. `visitDateLabel` is already localized. */
export function formatVisitQuestions(
  openQuestions: readonly VisitQuestion[],
  askedQuestions: readonly VisitQuestion[],
  visitDateLabel: string | null,
): string {
  const paragraphs = [
    ['Questions for my dentist', ...(visitDateLabel ? [`Next visit: ${visitDateLabel}`] : [])],
    openQuestions.map((question, index) => formatQuestion(question, `${index + 1}.`)),
    askedQuestions.length > 0
      ? ['Already asked', ...askedQuestions.map((question) => formatQuestion(question, '•'))]
      : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatQuestion({ text, answer }: VisitQuestion, marker: string): string {
  return answer ? `${marker} ${text}\n   Answer: ${answer}` : `${marker} ${text}`;
}
