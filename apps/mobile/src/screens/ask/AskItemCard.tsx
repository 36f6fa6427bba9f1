import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { ActivityNote } from '../../components/inference/ActivityNote';
import { StreamingText } from '../../components/inference/StreamingText';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { AddVisitQuestionButton } from '../../components/visitQuestions/AddVisitQuestionButton';
import { PACKS } from '../../content/packCatalog';
import type { AskItem } from '../../database/schema/ask';
import { formatDateTime } from '../../domain/dates/formatDateTime';
import { useAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/tokens';

interface AskItemCardProps {
  item: AskItem;
  isRetryDisabled: boolean;
  onRetry: () => void;
}

/** Says why an answer is missing or incomplete. Null for a complete answer. */
function describeIncompleteAnswer({ status, failureReason, answer }: AskItem): string | null {
  if (failureReason === 'refused')
    return 'The model didn’t answer. It sometimes declines health questions. Try other words, or ask your dentist.';
  if (status === 'failed') return 'The model stopped unexpectedly, so this answer is incomplete.';
  if (status !== 'done') return 'Stopped before the answer was finished.';
  return answer === '' ? 'No answer could be written. This is one to ask your dentist.' : null;
}

export function AskItemCard({ item, isRetryDisabled, onRetry }: AskItemCardProps): ReactElement {
  const navigation = useNavigation();
  const { ask, dateFormatter } = useSharedState();
  const { confirm } = useDialogs();
  const currentDate = useCurrentDate();
  const isStreaming = useSnapshot(ask, (itemId) => itemId === item.id);
  const incompleteNote = isStreaming ? null : describeIncompleteAnswer(item);
  const packs = isStreaming
    ? []
    : item.packIds.flatMap((packId) => PACKS.filter(({ id }) => id === packId));

  // The answer is spoken once, when it ends. It keeps the id because the list recycles its cards.
  const [streamedItemId, setStreamedItemId] = useState<string | null>(null);
  if (isStreaming && streamedItemId !== item.id) setStreamedItemId(item.id);
  const hasStreamEnded = !isStreaming && streamedItemId === item.id;
  useAnnouncement(hasStreamEnded ? (incompleteNote ?? item.answer) : null);

  const deleteItem = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this question and its answer?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) ask.deleteItem(item.id);
  }, 'Couldn’t delete this question');

  return (
    <Card>
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(dateFormatter, item.createdAt, currentDate)}
          </AppText>
          <AppText role="heading" variant="headline">
            {item.question}
          </AppText>
        </View>
        <UrgentHelpCard text={item.question} />
        {isStreaming && (
          <>
            <StreamingText source={ask.streamingAnswer} />
            <ActivityNote label="Writing…" />
          </>
        )}
        {!isStreaming && item.answer !== '' && <AppText selectable>{item.answer}</AppText>}
        {incompleteNote && (
          <View>
            <AppText
              variant="secondary"
              color={item.failureReason === 'modelError' ? 'danger' : 'textSecondary'}
            >
              {incompleteNote}
            </AppText>
            <Button
              icon={RotateCw}
              label="Retry"
              variant="text"
              isCompact
              isDisabled={isRetryDisabled}
              onPress={onRetry}
            />
          </View>
        )}
        {packs.length > 0 && (
          <View style={styles.packs}>
            {packs.map((pack) => (
              <Chip
                key={pack.id}
                icon={BookOpen}
                label={pack.title}
                aria-label={`Read about ${pack.title}`}
                isOnCard
                onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
              />
            ))}
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <View style={styles.addAction}>
          <AddVisitQuestionButton text={item.question} />
        </View>
        <IconButton
          icon={Trash}
          label={`Delete question: ${item.question}`}
          variant="plain"
          onPress={() => deleteItem.run()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  heading: { gap: 2 },
  packs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: 2,
  },
  addAction: { flex: 1 },
});
