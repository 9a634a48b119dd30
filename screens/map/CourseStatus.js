import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FixRecoveryChips } from '../../components/map/FixRecoveryChips';
import { AppText } from '../../components/ui/AppText';
import { ChipRow } from '../../components/ui/ChipRow';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { useTranslator } from '../../providers/translator';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Course } from './Course';

/** The way from the user to `site`, or the reason why it is not known. */
export function CourseStatus({ site, liveFix: { status, position, restartWatch } }) {
  const { colors } = useTheme();
  const { t } = useTranslator();

  if (!position && status !== 'searching') {
    return (
      <Notice
        icon="crosshairs-off"
        message={`${t(`location.statuses.${status}`)} ${t('map.noDistance')}`}
      >
        <ChipRow>
          <FixRecoveryChips status={status} onRetry={restartWatch} />
        </ChipRow>
      </Notice>
    );
  }
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.resultContainer }]}>
      {position ? (
        <Course position={position} site={site} />
      ) : (
        <>
          <Icon name="crosshairs-gps" color="onResultVariant" />
          <AppText color="onResultVariant">{t('map.searching')}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
