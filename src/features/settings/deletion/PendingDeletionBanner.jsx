import { useSelector } from 'react-redux';
import { Button, createStyles, Notice, spacing } from '../../../design-system';
import { useSave } from '../../../hooks/useSave';
import { useLocale } from '../../../i18n';
import { deletionCancelled, selectDeletionStatus } from '../../../stores/account';
import { useDeletion } from './useDeletion';

export function PendingDeletionBanner() {
  const styles = useStyles();
  const { t } = useLocale('settings');
  const save = useSave();
  const { retryDeletion } = useDeletion();
  const status = useSelector(selectDeletionStatus);
  if (status === null) return null;

  // A request that has been sent cannot be withdrawn.
  const isRunning = status === 'running';
  return (
    <Notice tone="warning" message={t(`deletion.status.${status}`)} style={styles.banner}>
      <Button
        kind="outline"
        size="compact"
        label={t('common:action.cancel')}
        accessibilityHint={t('deletion.cancelHint')}
        disabled={isRunning}
        onPress={() => save(deletionCancelled(), t('deletion.cancelled'))}
      />
      <Button
        kind="danger"
        size="compact"
        label={t('common:action.retry')}
        isBusy={isRunning}
        onPress={retryDeletion}
      />
    </Notice>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
