import { API_ERROR_CODES } from '../../../api';
import { Notice } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useSecondsUntil } from './useSecondsUntil';

/** Explains a failed request. A wait is in whole minutes, as each change is announced. */
export function FailureNotice({ failure: { code, retryTimestamp } }) {
  const { t } = useLocale('settings');
  const waitMinutes = Math.ceil(useSecondsUntil(retryTimestamp) / 60);

  if (code !== API_ERROR_CODES.rateLimited) {
    const message = t([`verification.error.${code}`, 'verification.error.retry']);
    return <Notice tone="danger" message={message} />;
  }
  if (waitMinutes === 0) return null;
  const message =
    waitMinutes <= 60
      ? t('verification.waitMinutes', { count: waitMinutes })
      : t('verification.waitHours', { hours: Math.ceil(waitMinutes / 60) });
  return <Notice tone="warning" icon="clock" message={message} />;
}
