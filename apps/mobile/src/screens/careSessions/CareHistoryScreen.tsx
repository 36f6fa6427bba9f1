import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { useSharedState } from '../../appWindow/sharedState';
import { CareSessionRow } from '../../components/careSessions/CareSessionRow';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { getStreaks } from '../../domain/careSessions/getStreaks';
import { listRecentCareDays } from '../../domain/careSessions/listRecentCareDays';
import { formatCount } from '../../domain/text/formatCount';
import type { ScreenProps } from '../../routeTypes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CheckMark } from '../../ui/CheckMark';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatsCard } from './StatsCard';

export function CareHistoryScreen({ navigation }: ScreenProps<'CareHistory'>): ReactElement {
  const { dateFormatter } = useSharedState();
  const careDate = useCareDate();
  const streaks = useQuery(getStreaks, careDate);
  const days = useQuery(listRecentCareDays, careDate);
  const completedCount = days.filter((day) => day.status === 'completed').length;
  const addSession = (localDate: string): void =>
    navigation.navigate('CareSessionEditor', { localDate });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Last 14 days"
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton icon={Plus} label="Add session" onPress={() => addSession(careDate)} />
          }
        />
      }
    >
      <StatsCard
        stats={[
          { label: 'Streak', value: formatCount(streaks.currentDayCount, 'day') },
          { label: 'Best streak', value: formatCount(streaks.bestDayCount, 'day') },
          { label: 'Completed', value: `${completedCount} of ${days.length}` },
        ]}
      />
      {days.every((day) => day.status === 'empty') && (
        <Banner message="Sessions you time on Do appear here. Brushed without the timer? Add it to any of these days." />
      )}
      {[...days].reverse().map(({ localDate, sessions }) => {
        const dayName = dateFormatter.formatRelativeDate(localDate, careDate);
        return (
          <Fragment key={localDate}>
            <SectionHeader title={dayName} value={dateFormatter.formatDate(localDate, 'weekday')} />
            <Card>
              {sessions.map((session) => (
                <CareSessionRow key={session.id} session={session} />
              ))}
              {sessions.length === 0 && (
                <ListRow
                  title="Add a session"
                  aria-label={`Add a session: ${dayName}`}
                  leading={<CheckMark isChecked={false} />}
                  trailing={<Icon icon={Plus} color="accent" />}
                  onPress={() => addSession(localDate)}
                />
              )}
            </Card>
          </Fragment>
        );
      })}
    </Screen>
  );
}
