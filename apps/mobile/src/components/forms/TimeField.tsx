import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { PickerRow, type PickerRowAppearance } from './PickerRow';

interface TimeOfDay {
  hour: number;
  minute: number;
}

interface TimeFieldProps extends PickerRowAppearance {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...rowProps }: TimeFieldProps): ReactElement {
  const { dateFormatter } = useSharedState();
  // A fixed day without a daylight saving change, so that every time of day exists.
  const time = new Date(2001, 0, 15, value.hour, value.minute);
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
