import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Notice } from '../../../design-system';
import { toLocalDate } from '../../../domain/calendar';
import { useServices } from '../../../hooks/useServices';
import { useLocale } from '../../../i18n';
import { TopicCard } from '../components/TopicCard';
import { TaskProgress } from './TaskProgress';
import { useProgress } from './useProgress';

const FILE_TYPES = {
  backup: {
    icon: 'document',
    buttonKind: 'primary',
    extension: 'json',
    mimeType: 'application/json',
  },
  salary: { icon: 'spreadsheet', buttonKind: 'soft', extension: 'csv', mimeType: 'text/csv' },
};

/**
 * Sends a file to the share sheet. `fileType` is a key of FILE_TYPES, and `createText(onProgress)`
 * returns the content or a promise of it. `children` go above the button.
 */
export function ExportCard({ fileType, createText, disabled, children }) {
  const { t } = useLocale('settings');
  const { files } = useServices();
  const navigation = useNavigation();
  const [ratio, runWithProgress] = useProgress();
  const [hasFailed, setHasFailed] = useState(false);
  const { icon, buttonKind, extension, mimeType } = FILE_TYPES[fileType];

  async function shareFile(onProgress) {
    const content = await createText(onProgress);
    onProgress(1);
    // Leaving the screen cancels the export.
    if (!navigation.isFocused()) return;
    const name = `urigeiko-${fileType}-${toLocalDate(Date.now())}.${extension}`;
    await files.shareTextFile({ name, mimeType, content });
  }

  function startExport() {
    setHasFailed(false);
    runWithProgress(shareFile).catch(() => setHasFailed(true));
  }

  return (
    <TopicCard textKey={`export.${fileType}`} icon={icon}>
      {children}
      {hasFailed && <Notice tone="danger" message={t('export.failed')} />}
      {ratio === null ? (
        <Button
          kind={buttonKind}
          icon="export"
          label={t(`export.${fileType}.action`)}
          disabled={disabled}
          onPress={startExport}
        />
      ) : (
        <TaskProgress label={t('export.preparing')} ratio={ratio} />
      )}
    </TopicCard>
  );
}
