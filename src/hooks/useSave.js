import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../design-system';
import { useLocale } from '../i18n';
import { flushWrites } from '../stores/persistence/actions';

/**
 * Returns `save(action, message)`, which dispatches `action` at once and shows `message` ("Saved"
 * by default) only when the change is in storage. A failed write raises the storage banner instead.
 */
export function useSave() {
  const dispatch = useDispatch();
  const { t } = useLocale();
  return useCallback(
    async (action, message = t('toast.saved')) => {
      dispatch(action);
      if (await dispatch(flushWrites())) showToast(message);
    },
    [dispatch, t],
  );
}
