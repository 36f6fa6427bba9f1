import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { LesionRow } from '../../components/lesions/LesionRow';
import { listClosedLesions } from '../../domain/lesions/lesionRepository';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

const PAGE_SIZE = 25;

export function PastLesionsScreen({ navigation }: ScreenProps<'PastLesions'>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const closedLesions = useQuery(listClosedLesions, visibleCount + 1);
  return (
    <Screen header={<ScreenHeader title="Past spots" onBack={() => navigation.goBack()} />}>
      {closedLesions.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title="No past spots"
          message="A spot is kept here once it has healed or a dentist has seen it."
        />
      ) : (
        <Card>
          {closedLesions.slice(0, visibleCount).map((lesion) => (
            <LesionRow key={lesion.id} lesion={lesion} />
          ))}
        </Card>
      )}
      {closedLesions.length > visibleCount && (
        <Button
          label="Show earlier spots"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
