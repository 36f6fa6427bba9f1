import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

const SUGGESTED_QUESTIONS = [
  'Why do gums bleed?',
  'Should I rinse after brushing?',
  'How do I floss properly?',
  'What is the difference between plaque and tartar?',
];

interface SuggestionProps {
  onAsk: (question: string) => void;
}

export function AskIntroduction({ onAsk }: SuggestionProps): ReactElement {
  return (
    <>
      <Card isPadded>
        <AppText role="heading" variant="heading">
          Wondering about something?
        </AppText>
        <AppText color="textSecondary">
          Ask about teeth, gums or daily care. Answers draw on the reads in Learn, and your
          questions are never uploaded.
        </AppText>
      </Card>
      <SectionHeader title="Try asking" />
      <Card>
        {SUGGESTED_QUESTIONS.map((question) => (
          <ListRow
            key={question}
            title={question}
            trailing={<Icon icon={ArrowUpRight} color="accent" />}
            onPress={() => onAsk(question)}
          />
        ))}
      </Card>
    </>
  );
}

export function SuggestedQuestionChips({
  isDisabled,
  onAsk,
}: SuggestionProps & { isDisabled: boolean }): ReactElement {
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
