import { findTextLengthError } from '../text/findTextLengthError';

export const MAX_QUESTION_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 1000;

export interface VisitQuestionFields {
  text: string;
  answer: string;
  asked: boolean;
}

/** Returns a message for the user for each invalid field. */
export function validateVisitQuestion({
  text,
  answer,
}: Pick<VisitQuestionFields, 'text' | 'answer'>): { text?: string; answer?: string } {
  return {
    text:
      text.trim() === ''
        ? 'Write your question first.'
        : findTextLengthError(text, MAX_QUESTION_LENGTH),
    answer: findTextLengthError(answer, MAX_ANSWER_LENGTH),
  };
}
