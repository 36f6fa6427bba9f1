import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useToast } from '../../appWindow/toasts';
import { useAction } from '../../appWindow/useAction';
import { HISTORY_ICONS } from '../../components/lesions/lesionIcons';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import { LESION_OUTCOMES } from '../../database/schema/lesions';
import { getClosure, type Lesion } from '../../domain/lesions/lesion';
import { deleteLesion } from '../../domain/lesions/lesionEdits';
import { OUTCOME_TITLES } from '../../domain/lesions/lesionText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

export function LesionActions({ lesion }: { lesion: Lesion }): ReactElement {
  const navigation = useNavigation();
  const context = useSharedState();
  const { confirm } = useDialogs();
  const { showToast } = useToast();

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this spot?',
      message: 'Its check-ins and notes go with it. Its photos stay in your journal.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteLesion(context, lesion.id);
    showToast({ message: 'Spot deleted' });
  }, 'The spot couldn’t be deleted');

  return (
    <>
      {!getClosure(lesion) && (
        <>
          <SectionHeader title="Stop watching" />
          <Card>
            {LESION_OUTCOMES.map((outcome) => (
              <ListRow
                key={outcome}
                icon={HISTORY_ICONS[outcome]}
                title={OUTCOME_TITLES[outcome]}
                onPress={() => navigation.navigate('CloseLesion', { lesionId: lesion.id, outcome })}
              />
            ))}
          </Card>
        </>
      )}
      <Card>
        {lesion.kind === 'sore' && (
          <ListRow
            icon={BookOpen}
            title="What eases a sore"
            onPress={() => navigation.navigate('PackDetail', { packId: 'mouthUlcers' })}
          />
        )}
        <UrgentHelpRow />
      </Card>
      <Button label="Delete spot" icon={Trash} variant="danger" onPress={remove.run} />
    </>
  );
}
