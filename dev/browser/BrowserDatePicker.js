import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/ui/Button';
import { InlineGroup } from '../../components/ui/InlineGroup';
import { useTranslator } from '../../providers/translator';
import { radii, spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

export function BrowserDatePicker({ value, maxDate, onChange }) {
  const { colors, dark } = useTheme();
  const { t } = useTranslator();
  const [date, setDate] = useState(value);
  const inputStyle = {
    ...textStyles.input,
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.control,
    border: `1px solid ${colors.outline}`,
    colorScheme: dark ? 'dark' : 'light',
  };
  return (
    <InlineGroup style={styles.row}>
      <input
        type="date"
        aria-label={t('sessions.date')}
        value={date}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      <Button
        variant="outlined"
        label={t('common.done')}
        disabled={!date}
        onPress={() => onChange(date)}
      />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
