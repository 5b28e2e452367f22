import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { DialogSheet } from '../design-system';
import { DialogContext } from '../hooks/useDialog';
import { useLocale } from '../i18n';

/** Shows the questions asked through useDialog, one at a time and in order. */
export function DialogProvider({ children }) {
  const { t } = useLocale();
  const [queue, setQueue] = useState([]);
  const [dialog] = queue;
  const isOpen = queue.length > 0;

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
    function dismissAll() {
      setQueue(requests => {
        requests.forEach(request => request.resolve(null));
        return [];
      });
    }
    return { choose, confirm, dismissAll };
  }, []);

  function closeDialog(value) {
    setQueue(requests => requests.filter(request => request !== dialog));
    dialog.resolve(value);
  }

  const handleBackPress = useEffectEvent(() => {
    closeDialog(null);
    return true;
  });
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <DialogContext value={dialogFunctions}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isOpen && (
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

const styles = StyleSheet.create({ content: { flex: 1 } });
