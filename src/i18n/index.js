export { createI18n, LANGUAGES, resolveLanguage } from './createI18n';
export { createLocales, LocaleContext, useLocale } from './useLocale';
