import { createInstance } from 'i18next';
import en from './en';
import ja from './ja';

const RESOURCES = { en, ja };

export const LANGUAGES = Object.keys(RESOURCES);
export const NAMESPACES = Object.keys(en);

/** Resolves the language setting ('system', 'en' or 'ja') against the device's preferences. */
export function resolveLanguage(languageSetting, deviceLanguageCodes) {
  return [languageSetting, ...deviceLanguageCodes].find(code => LANGUAGES.includes(code)) ?? 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
