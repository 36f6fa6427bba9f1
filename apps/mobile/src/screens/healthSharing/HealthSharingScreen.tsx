import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { HealthDataTypeSection } from './HealthDataTypeSection';

export function HealthSharingScreen({ navigation }: ScreenProps<'HealthSharing'>): ReactElement {
  const { healthStore } = useSharedState();

  return (
    <Screen header={<ScreenHeader title="Health sharing" onBack={() => navigation.goBack()} />}>
      <ScreenIntro
        icon={HeartPulse}
        title={healthStore.displayName}
        message="You choose each kind of data. Photos, notes and questions are never shared."
      />
      <HealthDataTypeSection dataType="toothbrushing" />
      <HealthDataTypeSection dataType="dietarySugar" />
      <AppText variant="secondary" color="textSecondary" align="center">
        {healthStore.supportedDataTypes.includes('toothbrushing') &&
          'Only sessions you time from now on are added, and they stay there if you edit or delete them here. '}
        Sugar totals are never stored in this app.
      </AppText>
    </Screen>
  );
}
