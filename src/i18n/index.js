export { LANGUAGES, resolveLanguage } from './createI18n';
export { createLocales, LocaleContext, useLocale } from './useLocale';
