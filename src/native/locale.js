import { getLocales } from 'react-native-localize';

export function createLocale() {
  return {
    /** Returns the device's language codes, such as ['ja', 'en'], in order of preference. */
    getLanguageCodes: () => [...new Set(getLocales().map(locale => locale.languageCode))],
  };
}
