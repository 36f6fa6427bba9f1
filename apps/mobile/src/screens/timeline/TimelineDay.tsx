import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { CareSessionRow } from '../../components/careSessions/CareSessionRow';
import { useDailySugar } from '../../components/healthSharing/useDailySugar';
import { LesionEventRow } from '../../components/lesions/LesionEventRow';
import { getYear } from '../../domain/dates/calendarMonth';
import type { DateFormatter } from '../../domain/dates/dateFormatter';
import { countDaysBetween } from '../../domain/dates/localDate';
import { listDayEvents } from '../../domain/timeline/timelineRepository';
import type { TimelineEvent, TimelineFilter } from '../../domain/timeline/timelineSources';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';
import { PhotoGroup } from './PhotoGroup';

interface TimelineDayProps {
  localDate: string;
  filter: TimelineFilter;
}

export function TimelineDay({ localDate, filter }: TimelineDayProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const events = useQuery(listDayEvents, filter, localDate);
  const sugarGrams = useDailySugar(localDate, localDate).get(localDate);
  return (
    <View style={styles.day}>
      <SectionHeader
        title={formatDayTitle(dateFormatter, localDate, currentDate)}
        value={sugarGrams === undefined ? undefined : `Sugar ${sugarGrams} g`}
      />
      <Card>
        {events.map((event) => (
          <Fragment key={event.id}>{renderEvent(event)}</Fragment>
        ))}
      </Card>
    </View>
  );
}

function renderEvent(event: TimelineEvent): ReactElement {
  switch (event.kind) {
    case 'photos':
      return <PhotoGroup photos={event.photos} time={event.time} />;
    case 'care':
      return <CareSessionRow session={event.session} />;
    case 'lesions':
      return <LesionEventRow lesion={event.lesion} type={event.type} />;
  }
}

function formatDayTitle(
  dateFormatter: DateFormatter,
  localDate: string,
  currentDate: string,
): string {
  if (countDaysBetween(localDate, currentDate) <= 1) {
    return dateFormatter.formatRelativeDate(localDate, currentDate);
  }
  const isCurrentYear = getYear(localDate) === getYear(currentDate);
  return dateFormatter.formatDate(localDate, isCurrentYear ? 'weekdayDayMonth' : 'full');
}

const styles = StyleSheet.create({ day: { gap: space.md, paddingBottom: space.md } });
