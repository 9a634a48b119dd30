import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { HeaderMenu } from '../../components/layout/HeaderMenu';
import { Screen } from '../../components/layout/Screen';
import { SUBTEST_ICONS } from '../../components/subtestIcons';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useTranslator } from '../../providers/translator';
import { contentColumn, spacing } from '../../theme/metrics';
import { useSubtest } from './subtestContext';
import { useStepBack } from './useStepBack';
import { useSubtestActions } from './useSubtestActions';

/** The screen around a subtest's steps: its header, its guidance button and its ways out. */
export function SubtestFrame({ title, subtitle, onStepBack, children }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { subtest, field, isDraftUnsaved, writeDraft } = useSubtest();
  const { isEditing, nextSubtest, discardChanges, skipSubtest, pauseSession } = useSubtestActions();
  useStepBack(onStepBack);

  const skipOption = nextSubtest
    ? {
        icon: SUBTEST_ICONS[nextSubtest],
        label: t('subtests.skipTo', { subtest: t(`subtests.names.${nextSubtest}`) }),
      }
    : { icon: 'chart-box-outline', label: t('subtests.showResult') };
  const options = [
    {
      icon: 'pause',
      label: t('subtests.pause'),
      description: t('subtests.pauseHint'),
      onPress: pauseSession,
    },
    { ...skipOption, onPress: skipSubtest },
    isEditing && {
      icon: 'undo',
      label: t('subtests.discardChanges'),
      isDestructive: true,
      onPress: discardChanges,
    },
  ].filter(Boolean);

  const name = t(`subtests.names.${subtest}`);
  const actions = (
    <>
      <HeaderButton
        icon="help-circle-outline"
        label={t('subtests.guidance')}
        onPress={() => navigation.navigate('Guidance', { subtest })}
      />
      <HeaderMenu title={name} options={options} />
    </>
  );

  return (
    <Screen title={title ?? name} subtitle={subtitle ?? field.name} actions={actions}>
      {isDraftUnsaved && (
        <View style={styles.notice}>
          <Notice isError message={t('errors.draftMessage')}>
            <Button variant="outlined" label={t('common.tryAgain')} onPress={writeDraft} />
          </Notice>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
