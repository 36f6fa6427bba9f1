import { Fragment, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareMonth } from '../../domain/careCharts/getCareYear';
import { useTheme } from '../../ui/theme';
import { AXIS_HEIGHT, AxisLabel } from './AxisLabel';

const DAY_HEIGHT = 3;
const PLOT_BOTTOM = AXIS_HEIGHT + 31 * DAY_HEIGHT;
/** Narrower columns have room for every second month name only. */
const MIN_LABELED_COLUMN_WIDTH = 32;

interface InterdentalDaysChartProps {
  months: CareMonth[];
  width: number;
}

/** A bar a month, filled to its days with cleaning between teeth out of its counted days. */
export function InterdentalDaysChart({ months, width }: InterdentalDaysChartProps): ReactElement {
  const { colors } = useTheme();
  const { dateFormatter } = useSharedState();
  const columnWidth = width / months.length;
  const barWidth = columnWidth * 0.66;

  return (
    <Svg width={width} height={PLOT_BOTTOM + AXIS_HEIGHT}>
      {months.map(({ startDate, dayCount, interdentalDayCount }, index) => {
        const centerX = (index + 0.5) * columnWidth;
        const renderBar = (barDayCount: number, fill: string): ReactElement => (
          <Rect
            x={centerX - barWidth / 2}
            y={PLOT_BOTTOM - barDayCount * DAY_HEIGHT}
            width={barWidth}
            height={barDayCount * DAY_HEIGHT}
            rx={4}
            fill={fill}
          />
        );
        return (
          <Fragment key={startDate}>
            {renderBar(Math.max(dayCount, 1), colors.divider)}
            {renderBar(interdentalDayCount, colors.accent)}
            {dayCount > 0 && (
              <AxisLabel
                text={String(interdentalDayCount)}
                x={centerX}
                y={PLOT_BOTTOM - dayCount * DAY_HEIGHT - 5}
              />
            )}
            {(columnWidth >= MIN_LABELED_COLUMN_WIDTH || index % 2 === 1) && (
              <AxisLabel
                text={dateFormatter.formatDate(startDate, 'shortMonth')}
                x={centerX}
                y={PLOT_BOTTOM + 15}
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
