import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../../components/routes';
import { MenuCard, MenuItem, Row, spacing, Stack, Typography } from '../../../design-system';
import { sumBy } from '../../../domain/collections';
import { isManualSession } from '../../../domain/sessionEntry';
import { useLocale } from '../../../i18n';
import { useDurationFormat } from '../hooks';

/** The sessions of one date, under a heading with their total. */
export function DaySessions({ date, sessions }) {
  const { t, formatDate } = useLocale('studyLog');
  const formatDuration = useDurationFormat();
  const navigation = useNavigation();

  function formatSubtitle(session) {
    const origin = isManualSession(session) ? t('manual') : formatDate(session.startedAt, 'time');
    return session.course ? `${origin} · ${t(`common:course.${session.course}`)}` : origin;
  }

  return (
    <Stack gap="sm" style={styles.day}>
      <Row gap="sm" justify="space-between" wrap>
        <Typography variant="label" color="muted" role="heading" aria-level={3}>
          {formatDate(date, 'dayWithWeekday')}
        </Typography>
        <Typography variant="label" color="muted">
          {formatDuration(sumBy(sessions, session => session.seconds))}
        </Typography>
      </Row>
      <MenuCard>
        {/* Index keys let a recycled list cell reuse its rows for another date. */}
        {sessions.map((session, index) => (
          <MenuItem
            key={index}
            testID="session-row"
            icon={session.skillId}
            title={t(`common:skill.${session.skillId}`)}
            subtitle={formatSubtitle(session)}
            value={formatDuration(session.seconds)}
            onPress={() => navigation.navigate(ROUTES.sessionEditor, { session })}
          />
        ))}
      </MenuCard>
    </Stack>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: spacing.sm } });
