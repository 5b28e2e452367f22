import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLocale } from '../i18n';
import { useDialog } from './useDialog';

/**
 * Asks before the screen closes with unsaved input, by any back button or gesture.
 * Returns a function that closes the screen without asking.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { t } = useLocale();
  const isClosingRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('discardEdits.title'),
      message: t('discardEdits.message'),
      confirmLabel: t('action.discard'),
      cancelLabel: t('discardEdits.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeScreen() {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
