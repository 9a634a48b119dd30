import { useNavigation } from '@react-navigation/native';
import { ActionItemText } from '../../components/measures/ActionItemText';
import { IconButton } from '../../components/ui/IconButton';
import { SplitRow } from '../../components/ui/SplitRow';
import { describeActionItem } from '../../domain/descriptions';
import { useTranslator } from '../../providers/translator';
import { sizes } from '../../theme/metrics';
import { useDoneToggle } from './useDoneToggle';

export function ActionItemRow({ field, item }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { isChecked, toggleDone } = useDoneToggle(item);

  const checkbox = (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={describeActionItem(item, translator)}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      iconSize={sizes.iconLarge}
      color={isChecked ? 'good' : 'onSurfaceVariant'}
      onPress={toggleDone}
    />
  );
  return (
    <SplitRow before={checkbox}>
      <ActionItemText
        item={item}
        accessibilityHint={translator.t('actions.editHint')}
        onPress={() => navigation.navigate('ActionEditor', { field, item })}
      />
    </SplitRow>
  );
}
