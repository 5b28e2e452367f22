import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { Button, EmptyView, FloatingButton } from '../../../design-system';
import { toMonth } from '../../../domain/calendar';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { DaySessions } from '../components/DaySessions';
import { MonthStepper } from '../components/MonthStepper';
import { useMonthSessions } from '../hooks';
import { groupByDate } from '../groupByDate';
import { selectLogMonths } from '../selectors';

const renderDay = ({ item }) => <DaySessions date={item.id} sessions={item.sessions} />;

export function StudyLogScreen({ navigation, route }) {
  const { t } = useLocale('studyLog');
  const currentMonth = toMonth(useToday());
  const month = route.params?.month ?? currentMonth;
  const months = useSelector(state => selectLogMonths(state, currentMonth));
  const { status, sessions, retryRead } = useMonthSessions(month);
  const days = useMemo(() => groupByDate(sessions), [sessions]);

  return (
    <StackPage
      title={t('common:screen.studyLog')}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.sessionEditor)}
        />
      }
    >
      <MonthStepper
        month={month}
        months={months}
        sessions={sessions}
        onChange={newMonth => navigation.setParams({ month: newMonth })}
      />
      {status === 'failed' && (
        <EmptyView
          icon="error"
          tone="danger"
          title={t('failed.title')}
          message={t('failed.message')}
        >
          <Button icon="retry" label={t('common:action.retry')} onPress={retryRead} />
        </EmptyView>
      )}
      {status === 'loaded' && (
        <PageList
          hasFloatingButton
          data={days}

          renderItem={renderDay}
          ListEmptyComponent={
            <EmptyView icon="history" title={t('empty.title')} message={t('empty.message')} />
          }
        />
      )}
    </StackPage>
  );
}
