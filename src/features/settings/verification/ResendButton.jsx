import { Button } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useSecondsUntil } from './useSecondsUntil';

export function ResendButton({ resendTimestamp, ...props }) {
  const { t } = useLocale('settings');
  const seconds = useSecondsUntil(resendTimestamp);
  return (
    <Button
      kind="link"
      size="compact"
      label={seconds > 0 ? t('verification.resendIn', { seconds }) : t('verification.resend')}
      disabled={seconds > 0}
      {...props}
    />
  );
}
