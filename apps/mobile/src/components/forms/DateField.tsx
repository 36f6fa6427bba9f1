import { endOfDay } from 'date-fns/endOfDay';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { getStartOfLocalDate, toLocalDate } from '../../domain/dates/localDate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { PickerRow, type PickerRowAppearance } from './PickerRow';

/** All dates are local dates (YYYY-MM-DD). */
interface DateFieldProps extends PickerRowAppearance {
  label: string;
  value: string | null;
  onChange: (localDate: string) => void;
  minDate?: string;
  maxDate?: string;
  placeholder?: string;
  onClear?: () => void;
}

export function DateField({
  label,
  value,
  onChange,
  minDate,
  maxDate,
  placeholder = 'Not set',
  onClear,
  ...appearance
}: DateFieldProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const pickerDate = value ?? currentDate;

  return (
    <PickerRow
      {...appearance}
      label={label}
      valueText={
        value === null ? placeholder : dateFormatter.formatRelativeDate(value, currentDate)
      }
      picker={{
        mode: 'date',
        value: getStartOfLocalDate(pickerDate),
        minimumDate: minDate === undefined ? undefined : getStartOfLocalDate(minDate),
        maximumDate: maxDate === undefined ? undefined : endOfDay(getStartOfLocalDate(maxDate)),
        onChange: (time) => {
          onChange(toLocalDate(time));
        },
      }}
      accessory={
        value !== null &&
        onClear && (
          <IconButton icon={X} label={`Clear ${label}`} variant="plain" onPress={onClear} />
        )
      }
      // The iOS picker reports nothing for a tap on the day that it opened with.
      renderFooter={(close) =>
        value === null && (
          <Button
            label="Use today"
            variant="text"
            onPress={() => {
              onChange(currentDate);
              close();
            }}
          />
        )
      }
    />
  );
}
