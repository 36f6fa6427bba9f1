import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { HISTORY_ICONS } from '../../components/lesions/lesionIcons';
import { getDayNumber, isWorsening } from '../../domain/lesions/getLesionAdvice';
import { isLesionChange, type LesionWithEvents } from '../../domain/lesions/lesion';
import { deleteCheckIn } from '../../domain/lesions/lesionEdits';
import { HISTORY_LABELS, listHistoryEntries } from '../../domain/lesions/lesionHistory';
import type { PhotoEntry } from '../../domain/photos/photo';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

const PAGE_SIZE = 15;

interface LesionHistoryProps {
  lesion: LesionWithEvents;
  photos: readonly PhotoEntry[];
}

export function LesionHistory({ lesion, photos }: LesionHistoryProps): ReactElement {
  const navigation = useNavigation();
  const context = useSharedState();
  const { confirm } = useDialogs();
  const currentDate = useCurrentDate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = listHistoryEntries(lesion, photos).reverse();

  const removeCheckIn = useAction(async (eventId: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this check-in?',
      message: 'Delete it only if it was a mistake, since the advice depends on your check-ins.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteCheckIn(context, eventId);
  }, 'The check-in couldn’t be deleted');

  return (
    <>
      <SectionHeader title="History" />
      <Card>
        {entries.slice(0, visibleCount).map(({ id, type, localDate, note }) => {
          const date = context.dateFormatter.formatRelativeDate(localDate, currentDate);
          const openPhoto = (): void => navigation.navigate('PhotoDetail', { photoId: id });
          return (
            <ListRow
              key={id}
              icon={HISTORY_ICONS[type]}
              tone={isWorsening(type) ? 'warning' : 'accent'}
              title={HISTORY_LABELS[type]}
              subtitle={`${date} · day ${getDayNumber(lesion, localDate)}`}
              onPress={type === 'photo' ? openPhoto : undefined}
              accessory={
                isLesionChange(type) && (
                  <IconButton
                    icon={Trash}
                    label={`Delete check-in: ${HISTORY_LABELS[type]}, ${date}`}
                    variant="plain"
                    onPress={() => removeCheckIn.run(id)}
                  />
                )
              }
            >
              {note !== '' && <AppText variant="secondary">{`“${note}”`}</AppText>}
            </ListRow>
          );
        })}
      </Card>
      {entries.length > visibleCount && (
        <Button
          label="Show earlier entries"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
