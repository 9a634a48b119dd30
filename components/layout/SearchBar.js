import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { contentColumn, radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InputBox } from '../ui/InputBox';

/** A search input that extends the header, so that it stays in view while the list scrolls. */
export function SearchBar({ label, value, onChangeText, ...inputProps }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <View style={{ backgroundColor: colors.header }}>
      <View style={styles.column}>
        <InputBox
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="magnify" />}
          trailing={value !== '' && clearButton}
          style={styles.box}
          {...inputProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  box: { borderRadius: radii.full, paddingRight: 0 },
});
