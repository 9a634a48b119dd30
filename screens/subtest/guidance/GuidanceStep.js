import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Scene } from '../../../components/ui/Scene';
import { useTranslator } from '../../../providers/translator';
import { radii, spacing } from '../../../theme/metrics';
import { STEP_SCENES } from './guidanceScenes';

export function GuidanceStep({ step, stepNumber }) {
  const { colors } = useTheme();
  const { localizeText } = useTranslator();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={[styles.number, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="value">{stepNumber}</AppText>
        </View>
        <AppText role="heading" aria-level={3} variant="title" style={styles.title}>
          {localizeText(step.title)}
        </AppText>
      </View>
      <Scene source={STEP_SCENES[step.key]} shape="step" style={styles.scene} />
      <AppText>{localizeText(step.body)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  title: { flex: 1 },
  scene: { borderRadius: radii.control },
});
