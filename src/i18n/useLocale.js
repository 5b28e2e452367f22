import { createContext, useContext } from 'react';
import { createI18n, NAMESPACES } from './createI18n';
import { formatDate } from './formats';

export const LocaleContext = createContext(null);

/** Returns the value of LocaleContext: what useLocale returns, for each namespace. */
export function createLocales(language) {
  const i18n = createI18n(language);
  const shared = { language, formatDate: (isoText, style) => formatDate(language, isoText, style) };
  return Object.fromEntries(
    NAMESPACES.map(namespace => [namespace, { ...shared, t: i18n.getFixedT(language, namespace) }]),
  );
}

/** Returns `t` for `namespace`, the interface `language` and `formatDate(isoText, style)`. */
export function useLocale(namespace = 'common') {
  return useContext(LocaleContext)[namespace];
}
