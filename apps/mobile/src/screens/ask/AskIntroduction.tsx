import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { SUGGESTED_QUESTIONS } from '../../content/suggestedAskQuestions';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

export function AskIntroduction({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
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
