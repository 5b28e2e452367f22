import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { StackPage } from '../../../components/StackPage';
import { Button } from '../../../design-system';
import { useDialog } from '../../../hooks/useDialog';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { selectDeletionStatus } from '../../../stores/account';
import { saveVerification } from '../../../stores/verification';
import { SuccessPage } from '../components/SuccessPage';
import { useDeletion } from '../deletion/useDeletion';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { useVerificationForm } from './useVerificationForm';

const selectNeedsToken = state => selectDeletionStatus(state) === 'unauthorized';

export function VerificationScreen({ navigation }) {
  const { t } = useLocale('settings');
  const store = useStore();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { retryDeletion } = useDeletion();
  const [isVerified] = useSetting('verifiedPhone');
  const [authUid] = useSetting('authUid');
  const [isForDeletion] = useState(() => selectNeedsToken(store.getState()));

  function confirmOtherAccount() {
    return confirm({
      title: t('deletion.otherAccount.title'),
      message: t('deletion.otherAccount.message'),
      confirmLabel: t('deletion.otherAccount.confirm'),
      isDestructive: true,
    });
  }

  async function storeSession(session) {
    if (isForDeletion && session.uid !== authUid && !(await confirmOtherAccount())) {
      verification.changeNumber();
      return;
    }
    await dispatch(saveVerification(session));
    // The user may have left the screen and cancelled the deletion during the request.
    if (selectNeedsToken(store.getState())) {
      if (navigation.isFocused()) navigation.goBack();
      retryDeletion();
    }
  }

  const verification = useVerificationForm(storeSession);
  const { codeRequest, runningRequest, submitStep } = verification;

  if (isVerified && !isForDeletion) {
    return (
      <SuccessPage
        pageTitle={t('verification.title')}
        icon="verified"
        title={t('verification.doneTitle')}
        message={t('verification.doneMessage')}
      />
    );
  }

  const request = codeRequest ? 'verify' : 'send';
  return (
    <StackPage
      title={t('verification.title')}
      footer={
        <Button
          label={t(`verification.${request}`)}
          isBusy={runningRequest === request}
          onPress={submitStep}
        />
      }
    >
      {codeRequest ? (
        <CodeStep verification={verification} />
      ) : (
        <PhoneStep verification={verification} isForDeletion={isForDeletion} />
      )}
    </StackPage>
  );
}
