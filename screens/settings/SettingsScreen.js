import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslator();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollContent>
        <AppearanceSettings />
        <DataSettings />
        <Section title={t('settings.app')}>
          <RowGroup>
            <LinkRow
              icon="information-outline"
              title={t('settings.about')}
              description={t('settings.aboutSummary')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
