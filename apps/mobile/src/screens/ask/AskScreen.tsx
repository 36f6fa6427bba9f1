import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Siren from 'lucide-react-native/icons/siren';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useQuery } from '../../appWindow/useQuery';
import { useSnapshot } from '../../appWindow/useSnapshot';
import type { AskItem } from '../../database/schema/ask';
import { listAskItems } from '../../domain/ask/askRepository';
import { Chip } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { layout, space } from '../../ui/tokens';
import { AskComposer } from './AskComposer';
import { AskIntroduction } from './AskIntroduction';
import { AskItemCard } from './AskItemCard';
import { SuggestedQuestionChips } from './SuggestedQuestionChips';

const PAGE_SIZE = 20;

export function AskScreen(): ReactElement {
  const navigation = useNavigation();
  const { ask } = useSharedState();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<AskItem>>(null);
  const [maxItemCount, setMaxItemCount] = useState(PAGE_SIZE);
  const items = useQuery(listAskItems, maxItemCount);
  const isAnswering = useSnapshot(ask, (itemId) => itemId !== null);

  const askQuestion = useAction((question: string, onQuestionSaved?: () => void) => {
    const answerSaved = ask.askQuestion(question);
    onQuestionSaved?.();
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    return answerSaved;
  }, 'Couldn’t save this question');

  return (
    <Screen
      isScrollable={false}
      footer={
        <AskComposer isAnswering={isAnswering} onSend={askQuestion.run} onStop={ask.stopAnswer} />
      }
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AskItemCard
              item={item}
              isRetryDisabled={isAnswering}
              onRetry={() => askQuestion.run(item.question, () => ask.deleteItem(item.id))}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabHeader
              eyebrow="On this device"
              title="Ask"
              trailing={
                <Chip
                  icon={Siren}
                  label="Urgent help"
                  aria-label="When to get urgent help"
                  onPress={() => navigation.navigate('UrgentHelp')}
                />
              }
            />
            {items.length === 0 ? (
              <AskIntroduction onAsk={askQuestion.run} />
            ) : (
              <SuggestedQuestionChips isDisabled={isAnswering} onAsk={askQuestion.run} />
            )}
          </View>
        }
        onEndReached={() => setMaxItemCount(items.length + PAGE_SIZE)}
        // A new question is inserted at the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.md,
    paddingTop: 6,
    paddingBottom: space.sm,
    paddingHorizontal: layout.screenMargin,
  },
  item: { paddingBottom: space.md, paddingHorizontal: layout.screenMargin },
});
