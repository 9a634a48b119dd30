import { Card } from '../../components/ui/Card';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { LabeledInput } from '../../components/ui/LabeledInput';
import { Section } from '../../components/ui/Section';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { LANGUAGES } from '../../i18n/translator';
import { useSettings } from '../../providers/settings';
import { useTranslator } from '../../providers/translator';

const THEME_MODES = ['system', 'light', 'dark'];

export function AppearanceSettings() {
  const { t, language } = useTranslator();
  const { themeMode } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <LabeledInput label={t('settings.language')}>
          <ChoiceChips
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={language}
            onChange={(value) => updateSettings({ language: value })}
          />
        </LabeledInput>
        <LabeledInput label={t('settings.theme')}>
          <ChoiceChips
            label={t('settings.theme')}
            options={THEME_MODES.map((value) => ({
              value,
              label: t(`settings.themeModes.${value}`),
            }))}
            value={themeMode}
            onChange={(value) => updateSettings({ themeMode: value })}
          />
        </LabeledInput>
      </Card>
    </Section>
  );
}
