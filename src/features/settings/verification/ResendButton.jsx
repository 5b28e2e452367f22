import { Button, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useSecondsUntil } from './useSecondsUntil';

/** A countdown that becomes a button at `resendTimestamp`. */
export function ResendButton({ resendTimestamp, ...props }) {
  const { t } = useLocale('settings');
  const seconds = useSecondsUntil(resendTimestamp);
  return seconds > 0 ? (
    <Typography color="muted">{t('verification.resendIn', { seconds })}</Typography>
  ) : (
    <Button kind="link" size="compact" label={t('verification.resend')} {...props} />
  );
}
