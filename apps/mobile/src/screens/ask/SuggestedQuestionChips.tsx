import type { ReactElement } from 'react';

import { useAppWindow } from '../../appWindow/appWindow';
import { SUGGESTED_QUESTIONS } from '../../content/suggestedAskQuestions';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';

interface SuggestedQuestionChipsProps {
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

export function SuggestedQuestionChips({
  isDisabled,
  onAsk,
}: SuggestedQuestionChipsProps): ReactElement {
  const { isWide } = useAppWindow();
  return (
    <ChipRow isWrapping={isWide}>
      {SUGGESTED_QUESTIONS.map((question) => (
        <Chip
          key={question}
          label={question}
          isDisabled={isDisabled}
          onPress={() => onAsk(question)}
        />
      ))}
    </ChipRow>
  );
}
