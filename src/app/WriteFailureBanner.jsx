import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Notice, spacing } from '../design-system';
import { useLocale } from '../i18n';
import { flushWrites } from '../stores/persistence/actions';
import { selectHasWriteFailed } from '../stores/storageStatus';

/** Shows a banner above `children` for as long as changes cannot be stored. */
export function WriteFailureBanner({ children }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const insets = useSafeAreaInsets();
  // The banner covers the status bar, so the screens below it need no top inset.
  const childInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <>
      {hasWriteFailed && (
        <Notice
          tone="danger"
          message={t('writeFailed')}
          style={[styles.banner, { paddingTop: insets.top + spacing.md }]}
        >
          <Button
            kind="dangerOutline"
            size="compact"
            label={t('action.retry')}
            onPress={() => dispatch(flushWrites())}
          />
        </Notice>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
