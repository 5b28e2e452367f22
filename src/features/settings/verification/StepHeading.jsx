import { StyleSheet } from 'react-native';
import { spacing, Stack, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';

const STEP_COUNT = 2;

export function StepHeading({ position, title, message }) {
  const { t } = useLocale('settings');
  return (
    <Stack gap="xs" style={styles.heading}>
      <Typography variant="tag" color="accent">
        {t('verification.step', { position, total: STEP_COUNT })}
      </Typography>
      <Typography variant="title" role="heading" aria-level={2}>
        {title}
      </Typography>
      <Typography color="muted">{message}</Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
