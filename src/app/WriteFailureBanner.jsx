import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { PageOffsetContext } from '../components/KeyboardSafeView';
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
  const [bannerHeight, setBannerHeight] = useState(0);
  // The banner covers the status bar, so the screens below it need no top inset.
  const childInsets = useMemo(
    () => (hasWriteFailed ? { ...insets, top: 0 } : insets),
    [hasWriteFailed, insets],
  );
  return (
    <>
      {hasWriteFailed && (
        <View onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}>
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
        </View>
      )}
      <PageOffsetContext value={hasWriteFailed ? bannerHeight : 0}>
        <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      </PageOffsetContext>
    </>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
