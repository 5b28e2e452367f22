import { StyleSheet } from 'react-native';
import { Row, spacing, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { useDurationFormat } from '../hooks';

export function DayHeading({ date, seconds }) {
  const { formatDate } = useLocale();
  const formatDuration = useDurationFormat();
  return (
    <Row gap="sm" justify="space-between" wrap style={styles.row}>
      <Typography variant="label" color="muted" role="heading" aria-level={3}>
        {formatDate(date, 'dayWithWeekday')}
      </Typography>
      <Typography variant="label" color="accent">
        {formatDuration(seconds)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm } });
