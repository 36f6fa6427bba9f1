import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { usePagedQuery } from '../../appWindow/usePagedQuery';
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
  const {
    rows: closedLesions,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery(listClosedLesions, PAGE_SIZE);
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
          {closedLesions.map((lesion) => (
            <LesionRow key={lesion.id} lesion={lesion} />
          ))}
        </Card>
      )}
      {hasNextPage && <Button label="Show earlier spots" variant="text" onPress={loadNextPage} />}
    </Screen>
  );
}
