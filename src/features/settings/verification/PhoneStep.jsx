import { API_ERROR_CODES } from '../../../api';
import { FormTextField } from '../../../components/FormTextField';
import { Button, Icon } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { FailureNotice } from './FailureNotice';
import { StepHeading } from './StepHeading';

/** After these failures, the user may still have a valid code from this request or an earlier one. */
const POSSIBLY_SENT_CODES = [API_ERROR_CODES.rateLimited, API_ERROR_CODES.timeout];

export function PhoneStep({ verification, isForDeletion }) {
  const { t } = useLocale('settings');
  const { form, failure, submitStep, skipToCode } = verification;
  return (
    <>
      <StepHeading
        position={1}
        title={t('verification.phoneHeading')}
        message={isForDeletion ? t('verification.forDeletion') : t('verification.optional')}
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('verification.phone')}
        hint={t('verification.phoneHint')}
        placeholder={t('verification.phonePlaceholder')}
        leading={<Icon name="device" color="faint" />}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitStep}
      />
      {failure && <FailureNotice failure={failure} />}
      {POSSIBLY_SENT_CODES.includes(failure?.code) && (
        <Button
          kind="link"
          size="compact"
          label={t('verification.haveCode')}
          onPress={skipToCode}
        />
      )}
    </>
  );
}
