import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const systemUi = {
  hideSplashScreen: () => hide(),

  /** Makes the window and the system's own dialogs follow the app's theme. */
  async applyTheme({ themeMode, backgroundColor }) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    await setBackgroundColorAsync(backgroundColor);
  },
};
