import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { loadAsync } from 'expo-font';
import iconFont from '../assets/fonts/icons.ttf';
import { ICON_FONT_FAMILY } from './typography';

/** The bundled text fonts, by family name. */
export const FONT_ASSETS = {
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
  JetBrainsMono_500Medium,
  JetBrainsMono_600SemiBold,
};

export function loadFonts() {
  return loadAsync({ ...FONT_ASSETS, [ICON_FONT_FAMILY]: iconFont });
}
