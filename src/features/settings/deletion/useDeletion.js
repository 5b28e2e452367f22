import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { showToast } from '../../../design-system';
import { useDialog } from '../../../hooks/useDialog';
import { useLocale } from '../../../i18n';
import {
  attemptDeletion,
  deleteAccount,
  eraseDevice,
  keepDeviceData,
} from '../../../stores/accountDeletion';

/** Returns `requestDeletion`, which asks twice first, and `retryDeletion` for a pending one. */
export function useDeletion() {
  const { t } = useLocale('settings');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { choose, confirm } = useDialog();

  function confirmStep(step, options) {
    return confirm({
      title: t(`deletion.${step}.title`),
      message: t(`deletion.${step}.message`),
      confirmLabel: t(`deletion.${step}.confirm`),
      isDestructive: true,
      ...options,
    });
  }

  async function confirmErasingNewData() {
    if (await confirmStep('newData', { cancelLabel: t('deletion.newData.keep') })) {
      await runDeletion(eraseDevice());
    } else {
      await dispatch(keepDeviceData());
      showToast(t('deletion.dataKept'));
    }
  }

  async function offerAlternatives() {
    const choice = await choose({
      title: t('deletion.unauthorized.title'),
      message: t('deletion.unauthorized.message'),
      actions: [
        { value: 'verify', label: t('deletion.unauthorized.verify') },
        { value: 'erase', label: t('deletion.unauthorized.erase'), kind: 'dangerOutline' },
      ],
      cancelLabel: t('deletion.unauthorized.postpone'),
    });
    if (choice === 'verify') navigation.navigate(ROUTES.verification);
    if (choice === 'erase') await runDeletion(eraseDevice(), t('deletion.deviceErased'));
  }

  async function runDeletion(thunk, successMessage = t('deletion.done')) {
    const outcome = await dispatch(thunk);
    if (outcome === 'erased') showToast(successMessage);
    if (outcome === 'storageFailed') showToast(t('deletion.eraseFailed'), 'danger');
    if (outcome === 'needsConfirmation') await confirmErasingNewData();
    if (outcome === 'unauthorized') await offerAlternatives();
  }

  async function requestDeletion() {
    // The second action also keeps the two red buttons apart, so a double tap cannot press both.
    const choice = await choose({
      title: t('deletion.first.title'),
      message: t('deletion.first.message'),
      actions: [
        { value: 'continue', label: t('deletion.first.confirm'), kind: 'danger' },
        { value: 'export', label: t('deletion.first.export'), kind: 'soft', icon: 'export' },
      ],
    });
    if (choice === 'export') navigation.navigate(ROUTES.exportData);
    if (choice === 'continue' && (await confirmStep('second'))) await runDeletion(deleteAccount());
  }

  return { requestDeletion, retryDeletion: () => runDeletion(attemptDeletion()) };
}
