import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyView, Notice, spacing } from '../design-system';
import { toLocalDate } from '../domain/calendar';
import { useServices } from '../hooks/useServices';
import { useLocale } from '../i18n';
import { dumpStorage } from '../stores/persistence/dumpStorage';

/**
 * Explains a failed launch or render, and writes nothing. It exports a restorable backup if it is
 * given `createBackupText`, and otherwise the raw stored values.
 */
export function RecoveryScreen({ failureCode, onRetry, createBackupText }) {
  const { t } = useLocale();
  const { storage, files } = useServices();
  const [exportStatus, setExportStatus] = useState('idle');

  async function exportStoredData() {
    setExportStatus('busy');
    try {
      await files.shareTextFile({
        name: `urigeiko-${createBackupText ? 'backup' : 'storage'}-${toLocalDate(Date.now())}.json`,
        mimeType: 'application/json',
        content: await (createBackupText?.() ?? dumpStorage(storage)),
      });
      setExportStatus('idle');
    } catch {
      setExportStatus('failed');
    }
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyView
          icon="warning"
          tone="warning"
          title={t(`recovery.${failureCode}.title`)}
          message={t(`recovery.${failureCode}.message`)}
        >
          <Button icon="retry" label={t('action.retry')} onPress={onRetry} />
          <Button
            kind="soft"
            icon="export"
            label={t('recovery.export')}
            isBusy={exportStatus === 'busy'}
            onPress={exportStoredData}
          />
        </EmptyView>
        {exportStatus === 'failed' && <Notice tone="danger" message={t('recovery.exportFailed')} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
