import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSheet } from '../../components/ui/useSheet';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';

/** Shows `session`, and calls `onSelect(chosen, otherSession)` when the user chooses another. */
export function SessionSelector({ title, sessions, session, otherSession, onSelect }) {
  const { t, formatDate } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  const date = session && formatDate(session.date);

  const options = sessions
    .filter((option) => option !== otherSession)
    .map((option) => ({
      label: joinDetails(formatDate(option.date), option.siteName),
      description: option.selectedSubtests
        .map((subtest) => t(`subtests.names.${subtest}`))
        .join(', '),
      isSelected: option === session,
      onPress: () => onSelect(option, otherSession),
    }));

  return (
    <>
      <Button
        variant="outlined"
        label={date ?? title}
        aria-label={date ? `${title}: ${date}` : title}
        trailingIcon="chevron-down"
        style={styles.button}
        onPress={openSheet}
      />
      <OptionSheet title={title} options={options} {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
