import { FormTextField } from '../../../components/FormTextField';
import { Button, Icon, Row, useAnnouncement } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { FailureNotice } from './FailureNotice';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

export function CodeStep({ verification }) {
  const { t } = useLocale('settings');
  const { form, codeRequest, runningRequest, failure } = verification;
  const message = t('verification.codeMessage', { phone: codeRequest.phone });
  useAnnouncement(message);
  return (
    <>
      <StepHeading position={2} title={t('verification.codeHeading')} message={message} />
      <FormTextField
        form={form}
        name="code"
        label={t('verification.code')}
        hint={t('verification.codeHint')}
        leading={<Icon name="lock" color="faint" />}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verification.submitStep}
      />
      {failure && <FailureNotice failure={failure} />}
      <Row justify="space-between" wrap>
        <ResendButton
          resendTimestamp={codeRequest.resendTimestamp}
          isBusy={runningRequest === 'send'}
          onPress={verification.resendCode}
        />
        <Button
          kind="link"
          size="compact"
          label={t('verification.changeNumber')}
          disabled={runningRequest !== null}
          onPress={verification.changeNumber}
        />
      </Row>
    </>
  );
}
