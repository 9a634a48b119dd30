import { I18n } from 'i18n-js';
import { createFormatters } from './formatters';
import { STRINGS } from './strings';

export const LANGUAGES = ['sv', 'en'];

/** Returns the interface language for a device language code. */
export function resolveLanguage(languageCode) {
  return languageCode === 'sv' ? 'sv' : 'en';
}

/** Replaces placeholders in one pass, so that a user's text containing `%{name}` stays as typed. */
function interpolateText(text, variables) {
  return text.replace(/%\{(\w+)\}/g, (_, name) => variables[name]);
}

function createI18n(language) {
  const scopes = Object.entries(STRINGS).map(([scope, strings]) => [scope, strings[language]]);
  const i18n = new I18n({ [language]: Object.fromEntries(scopes) }, { locale: language });
  i18n.interpolate = (_, text, variables) => interpolateText(text, variables);
  return i18n;
}

/**
 * Returns everything that depends on the language: `t(key, variables)` for interface strings,
 * `localizeText({ sv, en }, variables)` for bundled content, and the formatters.
 */
export function createTranslator(language) {
  const i18n = createI18n(language);
  const t = (key, variables) => i18n.t(key, variables);
  const localizeText = (text, variables) => interpolateText(text[language], variables);
  return { language, t, localizeText, ...createFormatters(language, t) };
}
