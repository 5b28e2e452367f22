import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { Button, EmptyView, FloatingButton } from '../../../design-system';
import { toMonth } from '../../../domain/calendar';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { DayHeading } from '../components/DayHeading';
import { MonthStepper } from '../components/MonthStepper';
import { SessionCard } from '../components/SessionCard';
import { useMonthSessions } from '../hooks';
import { toLogRows } from '../logRows';
import { selectLogMonths } from '../selectors';

const getRowType = row => row.type;

function renderRow({ item: row }) {
  if (row.type === 'day') return <DayHeading date={row.date} seconds={row.seconds} />;
  return <SessionCard session={row.session} />;
}

export function StudyLogScreen({ navigation, route }) {
  const { t } = useLocale('studyLog');
  const currentMonth = toMonth(useToday());
  const month = route.params?.month ?? currentMonth;
  const months = useSelector(state => selectLogMonths(state, currentMonth));
  const { status, sessions, retryRead } = useMonthSessions(month);
  const rows = useMemo(() => toLogRows(sessions), [sessions]);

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
          data={rows}
          getItemType={getRowType}
          renderItem={renderRow}
          ListEmptyComponent={
            <EmptyView icon="history" title={t('empty.title')} message={t('empty.message')} />
          }
        />
      )}
    </StackPage>
  );
}
