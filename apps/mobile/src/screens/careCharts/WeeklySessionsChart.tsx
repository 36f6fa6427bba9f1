import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareWeek } from '../../domain/careCharts/getCareYear';
import { DAYS_PER_WEEK } from '../../domain/dates/calendarMonth';
import { useTheme } from '../../ui/theme';
import { AXIS_HEIGHT, AxisLabel } from './AxisLabel';
import { getRoundedRectPath } from './getRoundedRectPath';

/** Once and twice a day. */
const GRID_VALUES = [0, 7, 14];
/** Keeps the bars of a new journal narrow. */
const MIN_COLUMN_COUNT = 12;
const VALUE_LABEL_WIDTH = 20;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 96;
const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const DATE_LABEL_COUNT = 4;
/** A week with fewer than seven counted days is paler, so that it does not read as a decline. */
const PARTIAL_WEEK_OPACITY = 0.4;

interface WeeklySessionsChartProps {
  weeks: CareWeek[];
  width: number;
}

export function WeeklySessionsChart({ weeks, width }: WeeklySessionsChartProps): ReactElement {
  const { colors } = useTheme();
  const { dateFormatter } = useSharedState();
  const columnCount = Math.max(weeks.length, MIN_COLUMN_COUNT);
  const columnWidth = (width - VALUE_LABEL_WIDTH) / columnCount;
  const maxValue = Math.max(...GRID_VALUES, ...weeks.map((week) => week.sessionCount));
  const labelInterval = Math.ceil(columnCount / DATE_LABEL_COUNT);
  const getX = (index: number): number => VALUE_LABEL_WIDTH + index * columnWidth;
  const getY = (value: number): number => PLOT_BOTTOM - (value / maxValue) * PLOT_HEIGHT;

  const barPaths = { full: '', partial: '' };
  weeks.forEach(({ dayCount, sessionCount }, index) => {
    const y = getY(sessionCount);
    const bounds = { x: getX(index), y, width: columnWidth * 0.7, height: PLOT_BOTTOM - y };
    barPaths[dayCount < DAYS_PER_WEEK ? 'partial' : 'full'] += getRoundedRectPath(bounds, 4);
  });

  return (
    <Svg width={width} height={PLOT_BOTTOM + AXIS_HEIGHT}>
      {GRID_VALUES.map((value) => (
        <Fragment key={value}>
          <AxisLabel text={String(value)} anchor="start" x={0} y={getY(value) + 4} />
          <Line x1={getX(0)} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.divider} />
        </Fragment>
      ))}
      <Path d={barPaths.full} fill={colors.accent} />
      <Path d={barPaths.partial} fill={colors.accent} fillOpacity={PARTIAL_WEEK_OPACITY} />
      {weeks.map(
        ({ startDate }, index) =>
          index % labelInterval === 0 && (
            <AxisLabel
              key={startDate}
              text={dateFormatter.formatDate(startDate, 'dayMonth')}
              anchor="start"
              x={getX(index)}
              y={PLOT_BOTTOM + 15}
            />
          ),
      )}
    </Svg>
  );
}
