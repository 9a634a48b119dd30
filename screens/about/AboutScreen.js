import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Logo from '../../assets/illustrations/logo.svg';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { TopicRow } from '../../components/ui/TopicRow';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { radii, sizes, spacing } from '../../theme/metrics';

/** The icon of each topic, by section. */
const SECTIONS = {
  method: { basis: 'book-open-outline', scales: 'ruler', limits: 'information-outline' },
  privacy: {
    storage: 'cellphone-lock',
    map: 'map-outline',
    backup: 'cloud-outline',
    sharing: 'share-variant-outline',
  },
  credits: { typefaces: 'format-font' },
};

export function AboutScreen() {
  const { colors } = useTheme();
  const { appVersion } = useServices();
  const { t } = useTranslator();
  const logo = (
    <View aria-hidden style={[styles.logo, { backgroundColor: colors.header }]}>
      <Logo width={sizes.touchTarget} height={sizes.touchTarget} />
    </View>
  );

  return (
    <Screen title={t('settings.about')}>
      <ScrollContent>
        <ListRow
          leading={logo}
          title={t('common.appName')}
          titleVariant="display"
          description={t('settings.tagline')}
          detail={t('settings.version', { version: appVersion })}
        />
        {Object.entries(SECTIONS).map(([section, topics]) => (
          <Section key={section} title={t(`settings.${section}`)}>
            <RowGroup>
              {Object.entries(topics).map(([topic, icon]) => (
                <TopicRow
                  key={topic}
                  icon={icon}
                  title={t(`settings.topics.${topic}.title`)}
                  body={t(`settings.topics.${topic}.body`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { padding: spacing.md, borderRadius: radii.card },
});
