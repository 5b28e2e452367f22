import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { API_ERROR_CODES, ApiError } from '../../../api';
import { useServices } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';
import { verificationSchema } from './schema';

const FIELD_BY_ERROR_CODE = {
  [API_ERROR_CODES.invalidPhone]: 'phone',
  [API_ERROR_CODES.unsupportedCountry]: 'phone',
  [API_ERROR_CODES.malformedCode]: 'code',
  [API_ERROR_CODES.wrongCode]: 'code',
  [API_ERROR_CODES.codeExpired]: 'code',
};

const getFutureTimestamp = seconds => Date.now() + seconds * 1000;

/**
 * The two steps of verification. `onVerified({ uid, token })` stores the session, and rejects if
 * the keychain fails. `runningRequest` is 'send', 'verify' or null. `failure` is null, or the
 * `{ code, retryTimestamp }` of an error that no field caused.
 */
export function useVerificationForm(onVerified) {
  const { backend } = useServices();
  const { language } = useLocale();
  const [codeRequest, setCodeRequest] = useState(null);
  const [runningRequest, setRunningRequest] = useState(null);
  const [failure, setFailure] = useState(null);
  const form = useForm({
    resolver: yupResolver(verificationSchema),
    context: { isCodeStep: codeRequest !== null },
    defaultValues: { phone: '', code: '' },
  });

  function showError(error) {
    const code = error instanceof ApiError ? error.code : 'keychain';
    const fieldName = FIELD_BY_ERROR_CODE[code];
    if (!fieldName) {
      // The keyboard would cover the message on a small phone.
      Keyboard.dismiss();
      setFailure({ code, retryTimestamp: getFutureTimestamp(error.retryAfterSeconds ?? 0) });
      return;
    }
    if (fieldName === 'phone') setCodeRequest(null);
    const message = { key: `settings:verification.error.${code}` };
    form.setError(fieldName, { message }, { shouldFocus: true });
  }

  async function runRequest(name, sendRequest) {
    if (runningRequest) return;
    setRunningRequest(name);
    setFailure(null);
    await sendRequest().catch(showError);
    setRunningRequest(null);
  }

  function changeStep(nextCodeRequest) {
    form.resetField('code');
    setFailure(null);
    setCodeRequest(nextCodeRequest);
  }

  function sendCode({ phone }) {
    return runRequest('send', async () => {
      const { resendAfterSeconds } = await backend.requestCode({ phone, language });
      changeStep({ phone, resendTimestamp: getFutureTimestamp(resendAfterSeconds) });
    });
  }

  function verifyCode({ phone, code }) {
    return runRequest('verify', async () => onVerified(await backend.verifyCode({ phone, code })));
  }

  return {
    form,
    codeRequest,
    runningRequest,
    failure,
    submitStep: form.handleSubmit(codeRequest ? verifyCode : sendCode),
    resendCode: () => sendCode(codeRequest),
    changeNumber: () => changeStep(null),
    skipToCode: form.handleSubmit(({ phone }) =>
      changeStep({ phone, resendTimestamp: Date.now() }),
    ),
  };
}
