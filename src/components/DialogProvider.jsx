import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { nanoid } from '@reduxjs/toolkit';
import { DialogSheet } from '../design-system';
import { DialogContext } from '../hooks/useDialog';
import { useLocale } from '../i18n';

/** Shows the questions asked through useDialog, one at a time and in order. */
export function DialogProvider({ children }) {
  const { t } = useLocale();
  const [queue, setQueue] = useState([]);
  const [dialog] = queue;

  const dialogFunctions = useMemo(() => {
    function choose(options) {
      Keyboard.dismiss();
      return new Promise(resolve => {
        const request = { id: nanoid(), options, resolve };
        setQueue(requests => [...requests, request]);
      });
    }
    async function confirm({ confirmLabel, isDestructive = false, ...options }) {
      const kind = isDestructive ? 'danger' : 'primary';
      const actions = [{ value: true, label: confirmLabel, kind }];
      return (await choose({ ...options, actions })) === true;
    }
    return { choose, confirm };
  }, []);

  function closeDialog(value) {
    setQueue(requests => requests.filter(request => request !== dialog));
    dialog.resolve(value);
  }

  return (
    <DialogContext value={dialogFunctions}>
      {children}
      {dialog && (
        <DialogSheet
          key={dialog.id}
          cancelLabel={t('action.cancel')}
          {...dialog.options}
          onClose={closeDialog}
        />
      )}
    </DialogContext>
  );
}
