import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useQuery } from '../../appWindow/useQuery';
import { useSharedState } from '../../appWindow/sharedState';
import { useWindowState } from '../../appWindow/useWindowState';
import { CareChartsRow } from '../../components/careCharts/CareChartsRow';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { listRecentCareDays } from '../../domain/careSessions/listRecentCareDays';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';
import { DoHeader } from './DoHeader';
import { RecentDaysChart } from './RecentDaysChart';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerSteps } from './TimerSteps';

const DIAL_SIZE = 244;
const WIDE_DIAL_SIZE = 400;

export function DoScreen(): ReactElement {
  const navigation = useNavigation();
  const { isWide, width, height } = useAppWindow();
  const hasTwoColumns = isWide && width > height;
  const dialSize = isWide ? Math.min(WIDE_DIAL_SIZE, width * 0.4, height * 0.5) : DIAL_SIZE;
  const openHistory = (): void => navigation.navigate('CareHistory');
  useTimerVisibility();

  return (
    <Screen isFullWidth={isWide}>
      <DoHeader onOpenHistory={openHistory} />
      <View
        style={[styles.content, isWide && styles.wideContent, hasTwoColumns && styles.twoColumns]}
      >
        <View style={[styles.section, hasTwoColumns && styles.column]}>
          <TimerDial size={dialSize} />
          <TimerControls />
        </View>
        <View style={[styles.section, hasTwoColumns && styles.column]}>
          <TimerSteps />
          <RecentDays onOpenHistory={openHistory} />
          <Card>
            <CareChartsRow />
          </Card>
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
  content: { alignItems: 'center', gap: space.md },
  wideContent: { flexGrow: 1, justifyContent: 'center', gap: space.xxxl },
  twoColumns: { flexDirection: 'row' },
  section: { width: '100%', maxWidth: 560, gap: space.md },
  column: { flex: 1 },
});
