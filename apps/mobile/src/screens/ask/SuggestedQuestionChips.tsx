import type { ReactElement } from 'react';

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
  return (
    <ChipRow>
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
