import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { getYear } from '../../domain/dates/calendarMonth';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { TabHeader } from '../../ui/TabHeader';
import { layout, space } from '../../ui/tokens';
import { LearnEntry } from './LearnEntry';
import { MIN_CALENDAR_WIDTH, MonthCalendar } from './MonthCalendar';
import { TimelineList } from './TimelineList';
import { useTimeline } from './useTimeline';

export function RecordScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { isWide } = useAppWindow();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const timeline = useTimeline();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const headerDate = timeline.topDate ?? currentDate;
  const isCurrentYear = getYear(headerDate) === getYear(currentDate);

  const calendar = (
    <MonthCalendar
      filter={timeline.filter}
      selectedDate={timeline.topDate}
      onSelectDate={(date) => {
        timeline.jumpToDate(date);
        setIsCalendarOpen(false);
      }}
    />
  );
  const header = (
    <View style={styles.header}>
      <TabHeader
        title="Record"
        eyebrow={dateFormatter.formatDate(headerDate, isCurrentYear ? 'month' : 'monthYear')}
        trailing={
          <>
            <IconButton
              icon={ChartColumn}
              label="Year of care"
              onPress={() => navigate('CareCharts')}
            />
            {!isWide && (
              <IconButton
                icon={CalendarDays}
                label="Jump to a day"
                onPress={() => setIsCalendarOpen(true)}
              />
            )}
          </>
        }
      />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false} isFullWidth contentStyle={styles.panes}>
      {isWide && (
        <ScrollView style={styles.sidePane} contentContainerStyle={styles.sidePaneContent}>
          <LearnEntry />
          {calendar}
        </ScrollView>
      )}
      <View style={styles.timelinePane}>
        <TimelineList timeline={timeline} leadingContent={!isWide && <LearnEntry />} />
      </View>
      {isCalendarOpen && !isWide && (
        <Sheet title="Jump to a day" onClose={() => setIsCalendarOpen(false)}>
          {calendar}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: space.sm },
  panes: { flexDirection: 'row' },
  sidePane: { flex: 1, minWidth: MIN_CALENDAR_WIDTH + layout.screenMargin, maxWidth: 380 },
  sidePaneContent: {
    gap: space.sm,
    paddingStart: layout.screenMargin,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  timelinePane: { flex: 1, maxWidth: layout.maxContentWidth },
});
