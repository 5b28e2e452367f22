import { StyleSheet } from 'react-native';
import { IconAction, Row, spacing, Stack, Typography } from '../../../design-system';
import { sumBy } from '../../../domain/collections';
import { useLocale } from '../../../i18n';
import { useDurationFormat } from '../hooks';

/** Shows `month` and the total of its `sessions`, and steps through the ascending `months`. */
export function MonthStepper({ month, months, sessions, onChange }) {
  const { t, formatDate } = useLocale('studyLog');
  const formatDuration = useDurationFormat();
  const previousMonth = months.filter(candidate => candidate < month).pop();
  const nextMonth = months.find(candidate => candidate > month);
  const duration = formatDuration(sumBy(sessions, session => session.seconds));
  return (
    <Row gap="sm" style={styles.row}>
      <IconAction
        kind="soft"
        icon="previous"
        label={t('previousMonth')}
        disabled={!previousMonth}
        onPress={() => onChange(previousMonth)}
      />
      <Stack gap="xxs" align="center" fill>
        <Typography variant="subheading" align="center" role="heading" aria-level={2}>
          {formatDate(month, 'month')}
        </Typography>
        {sessions.length > 0 && (
          <Typography variant="caption" color="muted" align="center">
            {t('monthTotal', { count: sessions.length, duration })}
          </Typography>
        )}
      </Stack>
      <IconAction
        kind="soft"
        icon="next"
        label={t('nextMonth')}
        disabled={!nextMonth}
        onPress={() => onChange(nextMonth)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
