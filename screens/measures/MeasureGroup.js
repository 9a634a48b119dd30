import { StyleSheet, View } from 'react-native';
import { MeasureDrawing } from '../../components/measures/MeasureDrawing';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { useTranslator } from '../../providers/translator';
import { sizes, spacing } from '../../theme/metrics';

export function MeasureGroup({ group, measures, renderMeasure }) {
  const { localizeText } = useTranslator();
  return (
    <>
      <View style={styles.heading}>
        <MeasureDrawing group={group.key} size={sizes.button} />
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="headline">
            {localizeText(group.title)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {localizeText(group.description)}
          </AppText>
        </View>
      </View>
      <RowGroup>
        {measures.map((measure) =>
          renderMeasure(measure, {
            title: localizeText(measure.title),
            description: localizeText(measure.summary),
          }),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  text: { flex: 1 },
});
