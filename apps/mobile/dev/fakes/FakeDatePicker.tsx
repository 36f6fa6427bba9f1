import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toLocalDate } from '../../src/domain/dates/localDate';
import type { DatePickerProps } from '../../src/services/datePicker';
import { TextField } from '../../src/ui/TextField';
import { space } from '../../src/ui/tokens';

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A text field named "<label> picker". Like a native picker, it reports only allowed values. */
export function FakeDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const textFormat = TEXT_FORMATS[mode];
  const [text, setText] = useState(lightFormat(value, textFormat));

  function parseText(candidateText: string): Date | null {
    const date = parseISO(
      mode === 'date' ? candidateText : `${toLocalDate(value)}T${candidateText}`,
    );
    const isAllowed =
      candidateText.length === textFormat.length &&
      isValid(date) &&
      date >= (minimumDate ?? date) &&
      date <= (maximumDate ?? date);
    return isAllowed ? date : null;
  }

  return (
    <TextField
      label={`${label} picker`}
      isLabelHidden
      value={text}
      hint="The phone shows its own picker here."
      error={parseText(text) ? null : `Enter an allowed ${mode} as ${textFormat.toUpperCase()}.`}
      onChangeText={(nextText) => {
        setText(nextText);
        const date = parseText(nextText);
        if (date) onChange(date);
      }}
      onSubmitEditing={onDismiss}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { margin: space.lg, marginTop: 0 } });
