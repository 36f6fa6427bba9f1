import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareDay } from '../../domain/careSessions/listRecentCareDays';
import { createStyles, useTheme } from '../../ui/theme';
import { fontFamilies, space } from '../../ui/tokens';

/** One cell a day: full when completed, half full when partial. The last of `days` is today. */
export function RecentDaysChart({ days }: { days: CareDay[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dateFormatter } = useSharedState();
  const completedCount = days.filter((day) => day.status === 'completed').length;
  const todayIndex = days.length - 1;

  return (
    <View
      accessible
      role="img"
      aria-label={`Care completed on ${completedCount} of the last ${days.length} days`}
      style={styles.chart}
    >
      <View style={styles.cells}>
        {days.map(({ localDate, status }, index) => (
          <View
            key={localDate}
            style={[styles.cell, index === todayIndex && status === 'empty' && styles.openCell]}
          >
            {status !== 'empty' && <View style={styles[status]} />}
          </View>
        ))}
      </View>
      <Svg width="100%" height={18}>
        {days.map(({ localDate }, index) => (
          <SvgText
            key={localDate}
            x={`${((index + 0.5) / days.length) * 100}%`}
            y={14}
            textAnchor="middle"
            fontSize={12}
            fontFamily={index === todayIndex ? fontFamilies.semibold : fontFamilies.regular}
            fill={index === todayIndex ? colors.text : colors.textSecondary}
          >
            {dateFormatter.formatDate(localDate, 'weekdayInitial')}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: 2 },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: 30,
    marginHorizontal: space.xs / 2,
    justifyContent: 'flex-end',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  openCell: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  completed: { height: '100%', backgroundColor: colors.accent },
  partial: { height: '50%', backgroundColor: colors.accent },
}));
