import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import {
  Button,
  Card,
  ColumnChart,
  createStyles,
  MetricCard,
  Row,
  spacing,
  Stack,
} from '../../../design-system';
import { getWeekStart, listDates } from '../../../domain/calendar';
import { sumStudySeconds } from '../../../domain/dailyTotals';
import { toMinutes } from '../../../domain/studyTime';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';

/** The minutes of today and of this week, with a bar for each day of the week. */
export function StudyTime({ today }) {
  const styles = useStyles();
  const { t, formatDate } = useLocale('home');
  const navigation = useNavigation();
  const totalsByDate = useFocusedSelector(selectDailyTotals);
  const weekDates = listDates(getWeekStart(today), 7);
  const sumMinutes = dates => toMinutes(sumStudySeconds(totalsByDate, dates));
  const formatMinutes = count => t('common:minutes', { count });
  const columns = weekDates.map(date => ({
    key: date,
    label: formatDate(date, 'weekday'),
    value: sumMinutes([date]),
    isCurrent: date === today,
  }));
  const days = columns.map(({ label, value }) => `${label} ${formatMinutes(value)}`).join(', ');

  function renderLink(name, icon) {
    return (
      <Button
        fill
        kind="link"
        size="compact"
        icon={icon}
        label={t(`common:screen.${name}`)}
        onPress={() => navigation.navigate(ROUTES[name])}
      />
    );
  }

  return (
    <Stack>
      <Row align="stretch">
        <MetricCard
          icon="clock"
          testID="minutes-today"
          label={t('time.today')}
          value={formatMinutes(sumMinutes([today]))}
        />
        <MetricCard
          icon="calendar"
          testID="minutes-this-week"
          label={t('time.thisWeek')}
          value={formatMinutes(sumMinutes(weekDates))}
        />
      </Row>
      <Card style={styles.chartCard}>
        <ColumnChart columns={columns} summary={t('time.chartSummary', { days })} />
        <Row gap="xs" style={styles.links}>
          {renderLink('studyLog', 'history')}
          {renderLink('progress', 'progress')}
        </Row>
      </Card>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  chartCard: { paddingBottom: spacing.xxs },
  links: { paddingTop: spacing.xxs, borderTopWidth: 1, borderTopColor: colors.border },
}));
