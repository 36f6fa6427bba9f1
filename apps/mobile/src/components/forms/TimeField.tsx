import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { convertTimeOfDayToDate, type TimeOfDay } from '../../domain/dates/timeOfDay';
import { PickerRow, type PickerRowAppearance } from './PickerRow';

interface TimeFieldProps extends PickerRowAppearance {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...rowProps }: TimeFieldProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const time = convertTimeOfDayToDate(value);
  return (
    <PickerRow
      {...rowProps}
      valueText={dateFormatter.formatTime(time)}
      picker={{
        mode: 'time',
        value: time,
        onChange: (nextTime) => {
          onChange({ hour: nextTime.getHours(), minute: nextTime.getMinutes() });
        },
      }}
    />
  );
}
