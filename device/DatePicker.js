import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { getLocalDate } from '../domain/dates';

/**
 * A calendar for dates given as YYYY-MM-DD: a dialog on Android, inline on iOS. `onChange` and
 * `onDismiss` must keep their identity, because Android resets the dialog when they change.
 */
export function DatePicker({ value, maxDate, language, accentColor, onChange, onDismiss }) {
  const handleValueChange = useCallback((_, date) => onChange(getLocalDate(date)), [onChange]);
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dayjs(value).toDate()}
      maximumDate={dayjs(maxDate).endOf('day').toDate()}
      locale={language}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
