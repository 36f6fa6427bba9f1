import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useQuery } from '../../appWindow/useQuery';
import { useSharedState } from '../../appWindow/sharedState';
import { useWindowState } from '../../appWindow/useWindowState';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { listRecentCareDays } from '../../domain/careSessions/listRecentCareDays';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';
import { DoHeader } from './DoHeader';
import { RecentDaysChart } from './RecentDaysChart';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerSteps } from './TimerSteps';

const DIAL_SIZE = 244;
const WIDE_DIAL_SIZE = 360;

export function DoScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useAppWindow();
  const openHistory = (): void => navigation.navigate('CareHistory');
  useTimerVisibility();

  return (
    <Screen isFullWidth={isWide}>
      <DoHeader onOpenHistory={openHistory} />
      <View style={[styles.columns, isWide && styles.wideColumns]}>
        <View style={styles.column}>
          <TimerDial size={isWide ? WIDE_DIAL_SIZE : DIAL_SIZE} />
          <TimerControls />
        </View>
        <View style={styles.column}>
          <TimerSteps />
          <RecentDays onOpenHistory={openHistory} />
        </View>
      </View>
    </Screen>
  );
}

/** An inactive window is still visible, as under Control Center, so the timer keeps running. */
function useTimerVisibility(): void {
  const { careTimer } = useSharedState();
  const windowState = useWindowState();
  const isVisible = useIsFocused() && (windowState === 'active' || windowState === 'inactive');

  useEffect(
    () => (isVisible ? careTimer.registerVisibleTimer() : undefined),
    [careTimer, isVisible],
  );
}

function RecentDays({ onOpenHistory }: { onOpenHistory: () => void }): ReactElement {
  const days = useQuery(listRecentCareDays, useCareDate());

  return (
    <>
      <SectionHeader title="Last 14 days" action={{ label: 'See list', onPress: onOpenHistory }} />
      <RecentDaysChart days={days} />
      {days.every((day) => day.status !== 'completed') && (
        <AppText variant="caption" color="textSecondary" align="center">
          Two minutes, with Brush and Between teeth ticked, starts a streak.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: space.md,
  },
  wideColumns: { flexGrow: 1, alignContent: 'center', columnGap: 48, rowGap: space.xxl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 400, maxWidth: 560, gap: space.md },
});
