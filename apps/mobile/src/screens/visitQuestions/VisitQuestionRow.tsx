import type { ComponentProps, ReactElement } from 'react';

import { CheckableRow } from '../../components/forms/CheckableRow';
import type { VisitQuestion } from '../../domain/visitQuestions/visitQuestionRepository';
import { AppText } from '../../ui/AppText';

export interface QuestionHandlers {
  onEdit: (questionId: string) => void;
  onAskedChange: (questionId: string, asked: boolean) => void;
}

type ReorderProps = Pick<
  ComponentProps<typeof CheckableRow>,
  'accessory' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface VisitQuestionRowProps extends QuestionHandlers, ReorderProps {
  question: VisitQuestion;
}

export function VisitQuestionRow({
  question,
  onEdit,
  onAskedChange,
  ...reorderProps
}: VisitQuestionRowProps): ReactElement {
  const { id, text, answer, asked, sourceReadingId } = question;
  return (
    <CheckableRow
      {...reorderProps}
      checkRole="checkbox"
      checkLabel={`Asked: ${text}`}
      isChecked={asked}
      onCheckedChange={(isChecked) => onAskedChange(id, isChecked)}
      accessibilityHint="Edits this question"
      onPress={() => onEdit(id)}
    >
      <AppText variant="bodyStrong">{text}</AppText>
      {sourceReadingId !== null && (
        <AppText variant="caption" color="textSecondary">
          From a photo reading
        </AppText>
      )}
      {answer !== '' && (
        <AppText variant="secondary" color="textSecondary">
          {answer}
        </AppText>
      )}
      {asked && answer === '' && (
        <AppText variant="label" color="accent">
          Add the answer
        </AppText>
      )}
    </CheckableRow>
  );
}
