import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../services/datePicker';

export function DatePickerAdapter(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}

function IosInlinePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, value) => {
        props.onChange(value);
      }}
      style={styles.inlinePicker}
    />
  );
}

// The library's Android component reopens the dialog, losing the selection, whenever a callback
// prop changes. Its imperative API opens the dialog once.
function AndroidDialogPicker(props: DatePickerProps): null {
  const { mode } = props;
  const handleDismiss = useEffectEvent(props.onDismiss);
  const handleChange = useEffectEvent(props.onChange);
  const getInitialDates = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode,
      onValueChange: (_event, value) => {
        handleChange(value);
        handleDismiss();
      },
      onDismiss: () => {
        handleDismiss();
      },
      onError: () => {
        handleDismiss();
      },
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
