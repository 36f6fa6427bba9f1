import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { describeCareYear } from '../../domain/careCharts/describeCareYear';
import { getCareYear } from '../../domain/careCharts/getCareYear';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/tokens';
import { CareHeatMap } from './CareHeatMap';
import { ChartCard } from './ChartCard';
import { InterdentalDaysChart } from './InterdentalDaysChart';
import { WeeklySessionsChart } from './WeeklySessionsChart';

export function CareYearCharts(): ReactElement {
  const { dateFormatter, deviceInfo } = useSharedState();
  const [yearsAgo, setYearsAgo] = useState(0);
  const { firstWeekdayIndex } = deviceInfo.getLocale();
  const year = useQuery(getCareYear, useCareDate(), yearsAgo, firstWeekdayIndex);
  const texts = describeCareYear(year, dateFormatter);
  const monthNames = year.months.map(({ startDate }) =>
    dateFormatter.formatDate(startDate, 'monthYear'),
  );
  const periodName = `${monthNames[0]} – ${monthNames.at(-1)}`;
  useChangeAnnouncement(periodName);

  return (
    <>
      <View style={styles.period}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier year"
          variant="plain"
          isDisabled={!year.hasEarlierYear}
          onPress={() => setYearsAgo(yearsAgo + 1)}
        />
        <AppText variant="label" align="center" style={styles.periodName}>
          {periodName}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Later year"
          variant="plain"
          isDisabled={yearsAgo === 0}
          onPress={() => setYearsAgo(yearsAgo - 1)}
        />
      </View>
      <ChartCard
        title="Days with care"
        text={texts.loggedDays}
        renderChart={(width) => <CareHeatMap months={year.months} width={width} />}
      />
      <ChartCard
        title="Sessions per week"
        text={texts.weeklySessions}
        renderChart={(width) => <WeeklySessionsChart weeks={year.weeks} width={width} />}
      />
      <ChartCard
        title="Cleaned between teeth"
        text={texts.interdentalDays}
        renderChart={(width) => <InterdentalDaysChart months={year.months} width={width} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  periodName: { flex: 1 },
});
