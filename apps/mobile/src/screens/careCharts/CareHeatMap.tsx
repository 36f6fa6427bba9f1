import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareLevel, CareMonth } from '../../domain/careCharts/getCareYear';
import { getStartOfLocalDate } from '../../domain/dates/localDate';
import { AppText } from '../../ui/AppText';
import { useTheme } from '../../ui/theme';
import { space, type ColorName } from '../../ui/tokens';
import { AXIS_HEIGHT, AxisLabel } from './AxisLabel';
import { getRoundedRectPath } from './getRoundedRectPath';

const LEVELS: { level: CareLevel; label: string; color: ColorName; opacity: number }[] = [
  { level: 'none', label: 'Not logged', color: 'divider', opacity: 1 },
  { level: 'partial', label: 'Some care', color: 'accent', opacity: 0.32 },
  { level: 'completed', label: 'Completed', color: 'accent', opacity: 0.64 },
  { level: 'completedAndRepeated', label: 'Completed, 2+ sessions', color: 'accent', opacity: 1 },
];
const LABELED_DAYS = [1, 8, 15, 22, 29];
const MONTH_LABEL_WIDTH = 32;
const CELL_GAP = 2;

interface CareHeatMapProps {
  months: CareMonth[];
  width: number;
}

/** A row a month and a cell a day. Days before the first session, or still to come, are dots. */
export function CareHeatMap({ months, width }: CareHeatMapProps): ReactElement {
  const { colors } = useTheme();
  const { dateFormatter } = useSharedState();
  const columnWidth = (width - MONTH_LABEL_WIDTH) / 31;
  const rowHeight = Math.max(columnWidth, 16);
  const getCenterX = (day: number): number => MONTH_LABEL_WIDTH + (day - 0.5) * columnWidth;
  const getCenterY = (rowIndex: number): number => AXIS_HEIGHT + (rowIndex + 0.5) * rowHeight;

  const paths = { none: '', partial: '', completed: '', completedAndRepeated: '', uncounted: '' };
  months.forEach(({ startDate, days }, rowIndex) => {
    const levels = new Map(days.map(({ localDate, level }) => [Number(localDate.slice(8)), level]));
    const dayCount = getDaysInMonth(getStartOfLocalDate(startDate));
    for (let day = 1; day <= dayCount; day += 1) {
      const level = levels.get(day);
      const size = level
        ? { width: columnWidth - CELL_GAP, height: rowHeight - CELL_GAP }
        : { width: 3, height: 3 };
      const x = getCenterX(day) - size.width / 2;
      const y = getCenterY(rowIndex) - size.height / 2;
      paths[level ?? 'uncounted'] += getRoundedRectPath({ x, y, ...size }, columnWidth / 4);
    }
  });

  return (
    <>
      <Svg width={width} height={AXIS_HEIGHT + months.length * rowHeight}>
        {LABELED_DAYS.map((day) => (
          <AxisLabel key={day} text={String(day)} x={getCenterX(day)} y={12} />
        ))}
        {months.map(({ startDate }, rowIndex) => (
          <AxisLabel
            key={startDate}
            text={dateFormatter.formatDate(startDate, 'shortMonth')}
            anchor="start"
            x={0}
            y={getCenterY(rowIndex) + 4}
          />
        ))}
        <Path d={paths.uncounted} fill={colors.divider} />
        {LEVELS.map(({ level, color, opacity }) => (
          <Path key={level} d={paths[level]} fill={colors[color]} fillOpacity={opacity} />
        ))}
      </Svg>
      <View style={styles.legend}>
        {LEVELS.map(({ label, color, opacity }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
            <AppText variant="caption" color="textSecondary" style={styles.legendLabel}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: space.md },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 10, height: 12, borderRadius: 3 },
});
