import { Button, Notice } from '../../../design-system';
import { useDialog } from '../../../hooks/useDialog';
import { useLocale } from '../../../i18n';

export function RevisionNotice({ onRevert }) {
  const { t } = useLocale('situation');
  const { confirm } = useDialog();

  async function confirmRevert() {
    const isConfirmed = await confirm({
      title: t('common:discardEdits.title'),
      confirmLabel: t('common:action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onRevert();
  }

  return (
    <Notice message={t('revisionNotice')}>
      <Button kind="link" size="compact" label={t('discardDraft')} onPress={confirmRevert} />
    </Notice>
  );
}
