import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { useTranslator } from '../../../../providers/translator';
import { radii, sizes, spacing } from '../../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../../theme/typography';

export function LineToolbar({ editor }) {
  const { t } = useTranslator();
  const hasSelection = editor.selectedLine !== undefined;
  const tools = [
    {
      icon: 'vector-polyline-plus',
      label: t('structure.newLine'),
      isEnabled: hasSelection,
      onPress: () => editor.selectLine(null),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isEnabled: hasSelection,
      onPress: editor.removeSelectedLine,
    },
    {
      icon: 'undo',
      label: t('common.undo'),
      isEnabled: editor.canUndo,
      onPress: editor.undoChange,
    },
    {
      icon: 'eraser',
      label: t('structure.clear'),
      isEnabled: editor.lines.length > 0,
      onPress: editor.clearLines,
    },
  ];

  function renderTool({ icon, label, isEnabled, onPress }) {
    const color = isEnabled ? 'primary' : 'outline';
    return (
      <Card key={icon} hasRows disabled={!isEnabled} onPress={onPress} style={styles.tool}>
        <Icon name={icon} color={color} size={sizes.iconMedium} />
        <AppText variant="labelTiny" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </Card>
    );
  }

  return <View style={styles.row}>{tools.map(renderTool)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tool: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.control,
  },
});
