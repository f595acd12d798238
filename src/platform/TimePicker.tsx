import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './types';

const TIME_FORMAT = 'HH:mm';

/** A day without a DST change, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 15);

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

function InlineTimePicker({ value, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="dark"
      value={parse(value, TIME_FORMAT, REFERENCE_DATE)}
      onValueChange={(_event, date) => onChange(format(date, TIME_FORMAT))}
      style={styles.wheel}
    />
  );
}

/** Uses the imperative API, because the component resets the open dialog on every render. */
function DialogTimePicker({ value, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock(),
      value: parse(value, TIME_FORMAT, REFERENCE_DATE),
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_event, date) => {
        onChange(format(date, TIME_FORMAT));
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const TimePicker = Platform.OS === 'ios' ? InlineTimePicker : DialogTimePicker;

const styles = StyleSheet.create({
  // The native view sets its own width, so it does not stretch.
  wheel: { alignSelf: 'center' },
});
