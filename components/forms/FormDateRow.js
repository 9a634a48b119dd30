import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getLocalDate } from '../../domain/dates';
import { joinDetails } from '../../i18n/formatters';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useErrorMessage } from './useErrorMessage';

/** A row that shows the form's date `name` and opens a calendar of dates up to today. */
export function FormDateRow({ control, name, label }) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const { t, language, formatDate } = useTranslator();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name });
  const { value: date, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const today = getLocalDate();

  const closePicker = useCallback(() => setIsOpen(false), []);
  const handleChange = useCallback(
    (newDate) => {
      setIsOpen(false);
      onChange(newDate);
    },
    [onChange],
  );

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <ListRow
        title={label}
        description={joinDetails(formatDate(date), date === today && t('sessions.today'))}
        leading={<IconTile icon="calendar" />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isOpen}
        onPress={togglePicker}
      />
      <ErrorText message={getErrorMessage(fieldState.error?.message)} />
      {isOpen && (
        <DatePicker
          value={date}
          maxDate={today}
          language={language}
          accentColor={colors.primary}
          onChange={handleChange}
          onDismiss={closePicker}
        />
      )}
    </View>
  );
}
