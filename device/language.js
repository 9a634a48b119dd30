import { getLocales } from 'expo-localization';

export function getDeviceLanguageCode() {
  return getLocales()[0].languageCode;
}
