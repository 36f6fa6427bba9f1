import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { STARTER_QUESTION_GROUPS } from '../../content/starterQuestions';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';

interface StarterQuestionsProps {
  /** Texts that are already on the list, which are not suggested again. */
  listedTexts: readonly string[];
  onAdd: (text: string) => void;
}

export function StarterQuestions({ listedTexts, onAdd }: StarterQuestionsProps): ReactElement[] {
  return STARTER_QUESTION_GROUPS.map(({ title, questions }) => ({
    title,
    texts: questions.filter((text) => !listedTexts.includes(text)),
  }))
    .filter(({ texts }) => texts.length > 0)
    .map(({ title, texts }) => (
      <Fragment key={title}>
        <SectionHeader title={title} value="Suggestions" />
        <Card>
          {texts.map((text) => (
            <AppPressable
              key={text}
              aria-label={`Add: ${text}`}
              feedback="highlight"
              onPress={() => onAdd(text)}
              style={styles.row}
            >
              <Icon icon={Plus} size={22} color="accent" />
              <AppText style={styles.text}>{text}</AppText>
            </AppPressable>
          ))}
        </Card>
      </Fragment>
    ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
