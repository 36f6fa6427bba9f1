import type { ComponentType } from 'react';

/**
 * The platform's picker, open while it is mounted. iOS draws it in place and reports every
 * change; Android shows a dialog, reports at most one change and then calls `onDismiss`.
 */
export interface DatePickerProps {
  /** The accessible name. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  isDark: boolean;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export type DatePicker = ComponentType<DatePickerProps>;
