import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/ui/Card';
import { Drawing } from '../../components/ui/Drawing';
import { ListRow } from '../../components/ui/ListRow';
import { SelectionMark } from '../../components/ui/SelectionMark';
import { sizes, spacing } from '../../theme/metrics';

export function AnswerCard({ label, description, drawing, isSelected, onPress }) {
  const { colors } = useTheme();
  // The shadow thickens the border without moving the content.
  const selectedStyle = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px ${sizes.border}px ${colors.primary}`,
  };
  return (
    <Card
      hasRows
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[drawing && styles.illustratedCard, isSelected && selectedStyle]}
    >
      <ListRow
        title={label}
        titleVariant={description ? 'title' : 'label'}
        description={description}
        leading={drawing && <Drawing source={drawing} />}
        trailing={<SelectionMark type="radio" isChecked={isSelected} />}
        style={drawing && styles.illustratedRow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  illustratedCard: { paddingLeft: spacing.sm },
  illustratedRow: { paddingVertical: spacing.sm },
});
