import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createTranslator, resolveLanguage } from '../../i18n/translator';
import { useServices } from '../../providers/services';
import { SettingsContext } from '../../providers/settings';
import { TranslatorContext } from '../../providers/translator';
import { darkTheme, lightTheme } from '../../theme/paperThemes';

const DEFAULT_SETTINGS = { language: null, themeMode: 'system', lastExportedAt: null };

/** Provides `settings`, and the language and theme that follow from them and from the device. */
export function AppearanceProvider({ settings = DEFAULT_SETTINGS, children }) {
  const { getDeviceLanguageCode, systemUi, logError } = useServices();
  const [deviceLanguageCode] = useState(getDeviceLanguageCode);
  const deviceColorScheme = useColorScheme();

  const language = settings.language ?? resolveLanguage(deviceLanguageCode);
  const translator = useMemo(() => createTranslator(language), [language]);

  const { themeMode } = settings;
  const colorScheme = themeMode === 'system' ? deviceColorScheme : themeMode;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemUi.applyTheme({ themeMode, backgroundColor: theme.colors.background }).catch(logError);
  }, [systemUi, themeMode, theme, logError]);

  return (
    <SettingsContext value={settings}>
      <TranslatorContext value={translator}>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </TranslatorContext>
    </SettingsContext>
  );
}
