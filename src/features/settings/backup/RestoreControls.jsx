import { Button, Notice, Row } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { TaskProgress } from './TaskProgress';

/** `restore` is the result of useRestore. */
export function RestoreControls({ restore }) {
  const { t } = useLocale('settings');
  const { selection, checkRatio, restoreRatio, chooseFile, restoreFile } = restore;

  if (checkRatio !== null) return <TaskProgress label={t('restore.checking')} ratio={checkRatio} />;
  if (restoreRatio !== null) {
    return <TaskProgress label={t('restore.restoring')} ratio={restoreRatio} />;
  }
  if (!selection.backup) {
    return <Button icon="document" label={t('restore.chooseFile')} onPress={chooseFile} />;
  }
  return (
    <>
      {selection.status === 'failed' && <Notice tone="danger" message={t('restore.failed')} />}
      <Row gap="sm" align="stretch">
        <Button fill kind="outline" label={t('restore.changeFile')} onPress={chooseFile} />
        <Button fill label={t('restore.action')} onPress={restoreFile} />
      </Row>
    </>
  );
}
