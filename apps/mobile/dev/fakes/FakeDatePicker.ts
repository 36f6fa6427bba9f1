import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { createElement, type ReactElement } from 'react';

import { toLocalDate } from '../../src/domain/dates/localDate';
import type { DatePickerProps } from '../../src/services/datePicker';

/**
 * The browser's own date or time input, named "<label> picker". Like a native picker, it reports
 * only values within its range. It imports nothing from React Native, so that Node can load it.
 */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { label, mode, value, minimumDate, maximumDate, isDark, onChange } = props;
  return createElement('input', {
    type: mode,
    'aria-label': `${label} picker`,
    defaultValue: mode === 'date' ? toLocalDate(value) : lightFormat(value, 'HH:mm'),
    min: minimumDate && toLocalDate(minimumDate),
    max: maximumDate && toLocalDate(maximumDate),
    style: {
      margin: '0 16px 16px',
      padding: 12,
      fontSize: 16,
      colorScheme: isDark ? 'dark' : 'light',
    },
    onChange: ({ target }: { target: { value: string } }) => {
      const time = parseISO(
        mode === 'date' ? target.value : `${toLocalDate(value)}T${target.value}`,
      );
      const isInRange = time >= (minimumDate ?? time) && time <= (maximumDate ?? time);
      if (target.value !== '' && isInRange) onChange(time);
    },
  });
}
