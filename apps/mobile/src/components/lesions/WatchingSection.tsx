import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { hasClosedLesions, listActiveLesions } from '../../domain/lesions/lesionRepository';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { LesionRow } from './LesionRow';

export function WatchingSection(): ReactElement {
  const navigation = useNavigation();
  const activeLesions = useQuery(listActiveLesions);
  const hasPastLesions = useQuery(hasClosedLesions);
  return (
    <>
      <SectionHeader title="Watching" />
      <Card>
        {activeLesions.map((lesion) => (
          <LesionRow key={lesion.id} lesion={lesion} />
        ))}
        <ListRow
          icon={Plus}
          title="Watch a new spot"
          subtitle={activeLesions.length === 0 ? 'Follow a sore, patch or lump' : undefined}
          hasChevron={false}
          onPress={() => navigation.navigate('LesionEditor')}
        />
        {hasPastLesions && (
          <ListRow
            icon={CalendarCheck}
            title="Past spots"
            onPress={() => navigation.navigate('PastLesions')}
          />
        )}
      </Card>
    </>
  );
}
