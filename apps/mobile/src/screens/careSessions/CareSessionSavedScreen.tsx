import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../appWindow/useAction';
import { useQuery } from '../../appWindow/useQuery';
import { useSharedState } from '../../appWindow/sharedState';
import { useCareDate } from '../../components/careSessions/useCareDate';
import type { CareSession } from '../../database/schema/careSessions';
import type { CareStep } from '../../domain/careSessions/careRules';
import { getCareSession } from '../../domain/careSessions/careSessionRepository';
import { formatDuration, getSessionTitle } from '../../domain/careSessions/careSessionText';
import { getStreaks } from '../../domain/careSessions/getStreaks';
import { listRecentCareDays } from '../../domain/careSessions/listRecentCareDays';
import { toggleSavedStep } from '../../domain/careSessions/toggleSavedStep';
import { formatCount } from '../../domain/text/formatCount';
import type { ScreenProps } from '../../routeTypes';
import { useAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';
import { CareStepsCard } from './CareStepsCard';
import { getSavedMessage } from './getSavedMessage';
import { RecentDaysChart } from './RecentDaysChart';
import { SessionBadge } from './SessionBadge';
import { SessionDeletedScreen } from './SessionDeletedScreen';
import { StatsCard } from './StatsCard';

export function CareSessionSavedScreen({ route }: ScreenProps<'CareSessionSaved'>): ReactElement {
  const session = useQuery(getCareSession, route.params.sessionId);
  return session === null ? <SessionDeletedScreen /> : <SavedSession session={session} />;
}

function SavedSession({ session }: { session: CareSession }): ReactElement {
  const navigation = useNavigation();
  const sharedState = useSharedState();
  const { haptics, healthSharing, healthStore } = sharedState;
  const careDate = useCareDate();
  const streaks = useQuery(getStreaks, careDate);
  const days = useQuery(listRecentCareDays, careDate);
  const isCompleted = session.status === 'completed';
  const isDayCompleted = days.some(
    (day) => day.localDate === session.localDate && day.status === 'completed',
  );
  const message = getSavedMessage(session, streaks, isDayCompleted);
  useAnnouncement(message);

  const toggleStep = useAction((step: CareStep) => {
    toggleSavedStep(sharedState, healthSharing, session, step);
  }, 'That step wasn’t changed');

  useEffect(() => {
    if (isCompleted) haptics.playHaptic('success');
  }, [haptics, isCompleted]);

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <View style={styles.summary}>
        <SessionBadge durationSec={session.durationSec} isCompleted={isCompleted} />
        <AppText role="heading" variant="title" align="center">
          {getSessionTitle(session)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <StatsCard
        stats={[
          { label: 'Time', value: formatDuration(session.durationSec) },
          { label: 'Streak', value: formatCount(streaks.currentDayCount, 'day') },
          { label: 'Best streak', value: formatCount(streaks.bestDayCount, 'day') },
        ]}
      />
      <RecentDaysChart days={days} />
      <SectionHeader title={isCompleted ? 'What you did' : 'Forgot to tick a step?'} />
      <CareStepsCard steps={session} onToggleStep={toggleStep.run} />
      {session.healthWritten && (
        <AppText variant="caption" color="textSecondary" align="center">
          Added to {healthStore.displayName}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { gap: space.xs, marginBottom: space.sm },
});
