import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import {
  clampMonth,
  getFirstDateOfMonth,
  getMonth,
  getYear,
  listCalendarWeeks,
  shiftMonth,
} from '../../domain/dates/calendarMonth';
import { getOldestTimelineDate, listKindsByDate } from '../../domain/timeline/timelineRepository';
import type { TimelineFilter } from '../../domain/timeline/timelineSources';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { layout, space } from '../../ui/tokens';
import { CalendarDay } from './CalendarDay';

/** Seven targets and the card's padding. In a narrower container the card covers the margins. */
export const MIN_CALENDAR_WIDTH = 7 * layout.minTargetSize + 2 * space.xs;

interface MonthCalendarProps {
  filter: TimelineFilter;
  selectedDate: string | undefined;
  onSelectDate: (localDate: string) => void;
}

export function MonthCalendar({
  filter,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const { dateFormatter, deviceInfo } = useSharedState();
  const currentDate = useCurrentDate();
  const firstMonth = getMonth(useQuery(getOldestTimelineDate, filter) ?? currentDate);
  const lastMonth = getMonth(currentDate);
  const selectedMonth = getMonth(selectedDate ?? currentDate);
  const [requestedMonth, setRequestedMonth] = useState(selectedMonth);
  // Beside the timeline, the calendar follows it into another month.
  const [previousSelectedMonth, setPreviousSelectedMonth] = useState(selectedMonth);
  if (selectedMonth !== previousSelectedMonth) {
    setPreviousSelectedMonth(selectedMonth);
    setRequestedMonth(selectedMonth);
  }
  const month = clampMonth(requestedMonth, firstMonth, lastMonth);
  const kindsByDate = useQuery(listKindsByDate, filter, month);
  const weeks = listCalendarWeeks(month, deviceInfo.getLocale().firstWeekdayIndex);
  const years = listYearsNewestFirst(firstMonth, lastMonth);
  const monthTitle = dateFormatter.formatDate(getFirstDateOfMonth(month), 'monthYear');
  useChangeAnnouncement(monthTitle);

  return (
    <View style={styles.calendar}>
      {years.length > 1 && (
        <ChipRow>
          {years.map((year) => (
            <Chip
              key={year}
              label={year}
              isSelected={month.startsWith(year)}
              onPress={() => {
                setRequestedMonth(year + month.slice(4));
              }}
            />
          ))}
        </ChipRow>
      )}
      <Card isPadded style={styles.card}>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            isDisabled={month <= firstMonth}
            onPress={() => {
              setRequestedMonth(shiftMonth(month, -1));
            }}
          />
          <AppText role="heading" variant="headline" align="center" style={styles.cell}>
            {monthTitle}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next month"
            isDisabled={month >= lastMonth}
            onPress={() => {
              setRequestedMonth(shiftMonth(month, 1));
            }}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.cell}
            >
              {dateFormatter.formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={[styles.row, styles.week]}>
            {week.map((date) => (
              <View key={date} style={styles.cell}>
                {getMonth(date) === month && (
                  <CalendarDay
                    localDate={date}
                    kinds={kindsByDate.get(date) ?? []}
                    isSelected={date === selectedDate}
                    onSelect={onSelectDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

function listYearsNewestFirst(firstMonth: string, lastMonth: string): string[] {
  const lastYear = Number(getYear(lastMonth));
  const length = lastYear - Number(getYear(firstMonth)) + 1;
  return Array.from({ length }, (_, index) => String(lastYear - index));
}

const styles = StyleSheet.create({
  calendar: { gap: space.sm },
  card: {
    width: '100%',
    minWidth: MIN_CALENDAR_WIDTH,
    alignSelf: 'center',
    padding: space.xs,
    gap: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  week: { minHeight: 46 },
  cell: { flex: 1 },
});
