import { useTranslator } from '../../../providers/translator';
import { Guidance } from './Guidance';

/** The guidance as it is reopened from a subtest's "?" button. */
export function GuidanceScreen({ navigation, route }) {
  const { t } = useTranslator();
  return (
    <Guidance
      subtest={route.params.subtest}
      buttonLabel={t('subtests.backToTest')}
      onButtonPress={navigation.goBack}
    />
  );
}
