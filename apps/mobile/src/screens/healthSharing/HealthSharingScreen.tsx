import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { space } from '../../ui/tokens';
import { HealthDataTypeSection } from './HealthDataTypeSection';

export function HealthSharingScreen({ navigation }: ScreenProps<'HealthSharing'>): ReactElement {
  const { healthStore } = useSharedState();

  return (
    <Screen header={<ScreenHeader title="Health sharing" onBack={() => navigation.goBack()} />}>
      <View style={styles.introduction}>
        <IconTile icon={HeartPulse} size={64} />
        <AppText role="heading" variant="heading" align="center">
          {healthStore.displayName}
        </AppText>
        <AppText color="textSecondary" align="center">
          You choose each kind of data. Photos, notes and questions are never shared.
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
});
