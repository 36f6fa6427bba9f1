import type { ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { useSetting } from '../../appWindow/useSetting';
import { ChartsIllustration } from '../../components/careCharts/ChartsIllustration';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { ProFeaturePreview } from '../../components/purchases/ProFeaturePreview';
import { getCountedCareRange } from '../../domain/careSessions/getCountedCareRange';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CareYearCharts } from './CareYearCharts';

export function CareChartsScreen({ navigation }: ScreenProps<'CareCharts'>): ReactElement {
  const isProActive = useSetting('proActive');
  const hasSessions = useQuery(getCountedCareRange, useCareDate()) !== null;

  return (
    <Screen header={<ScreenHeader title="Year of care" onBack={navigation.goBack} />}>
      {!isProActive && (
        <ProFeaturePreview
          title="See your whole year"
          message="A map of every day, your sessions per week, and how often you cleaned between your teeth."
          illustration={<ChartsIllustration />}
        />
      )}
      {isProActive && !hasSessions && (
        <EmptyState
          title="Your year starts here"
          message="Each care session you log fills in a day on these charts."
          illustration={<ChartsIllustration />}
        >
          <Button
            label="Go to the timer"
            onPress={() => navigation.popTo('Tabs', { screen: 'Do' })}
          />
        </EmptyState>
      )}
      {isProActive && hasSessions && <CareYearCharts />}
    </Screen>
  );
}
