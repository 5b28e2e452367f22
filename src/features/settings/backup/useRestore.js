import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../design-system';
import { BackupError } from '../../../domain/backup/BackupError';
import { useDialog } from '../../../hooks/useDialog';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { readBackupFile, restoreBackup } from '../../../stores/backup';
import { useProgress } from './useProgress';

/**
 * `selection.status` is 'none', 'refused' (with `error`), or, with `fileName` and `backup`,
 * 'ready', 'failed' or 'restored'. `checkRatio` and `restoreRatio` are null unless that task runs.
 */
export function useRestore() {
  const { t } = useLocale('settings');
  const dispatch = useDispatch();
  const { files } = useServices();
  const { confirm } = useDialog();
  const [isOnboarded] = useSetting('onboarded');
  const [selection, setSelection] = useState({ status: 'none' });
  const [checkRatio, runCheck] = useProgress();
  const [restoreRatio, runRestore] = useProgress();

  // Anything saved on another screen during the restore would be replaced by it.
  usePreventRemove(restoreRatio !== null, () => showToast(t('restore.pleaseWait'), 'warning'));

  async function chooseFile() {
    try {
      const file = await files.pickTextFile();
      if (!file) return;
      setSelection({ status: 'none' });
      const backup = await runCheck(onProgress => readBackupFile(file, onProgress));
      setSelection({ status: 'ready', fileName: file.name, backup });
    } catch (cause) {
      const error = cause instanceof BackupError ? cause : new BackupError('unreadable', { cause });
      setSelection({ status: 'refused', error });
    }
  }

  function confirmReplacement() {
    return confirm({
      title: t('restore.confirm.title'),
      message: t('restore.confirm.message'),
      confirmLabel: t('restore.confirm.action'),
      isDestructive: true,
    });
  }

  async function restoreFile() {
    // Before onboarding there is no data to replace.
    if (isOnboarded && !(await confirmReplacement())) return;
    try {
      await runRestore(onProgress => dispatch(restoreBackup(selection.backup, onProgress)));
      setSelection({ ...selection, status: 'restored' });
      // Home has replaced the onboarding screens, this one included.
      if (!isOnboarded) showToast(t('restore.doneTitle'));
    } catch {
      setSelection({ ...selection, status: 'failed' });
    }
  }

  return { selection, checkRatio, restoreRatio, chooseFile, restoreFile };
}
