import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from './formats';

/** Returns `t` for `namespace`, the interface `language` and `formatDate(isoText, style)`. */
export function useLocale(namespace = 'common') {
  const { t, i18n } = useTranslation(namespace);
  const { language } = i18n;
  const formatLocalDate = useCallback(
    (isoText, style) => formatDate(language, isoText, style),
    [language],
  );
  return { t, language, formatDate: formatLocalDate };
}
