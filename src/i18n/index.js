export { createI18n, LANGUAGES, resolveLanguage } from './createI18n';
export { useLocale } from './useLocale';
