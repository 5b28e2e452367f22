import { useState } from 'react';
import { MostMissedSection } from '../../../components/recall/MostMissedSection';
import { RecallMetrics } from '../../../components/recall/RecallMetrics';
import { StackPage } from '../../../components/StackPage';
import { SegmentedControl } from '../../../design-system';
import { summarizeProgress } from '../../../domain/recall';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';
import { NoRoundsView } from '../components/NoRoundsView';
import { PhaseBreakdown } from '../components/PhaseBreakdown';
import { WeeklyTrend } from '../components/WeeklyTrend';

const WEEK_COUNTS = [4, 12, 26];
const DEFAULT_WEEK_COUNT = 12;

export function ProgressScreen() {
  const { t } = useLocale('progress');
  const today = useToday();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const totalsByDate = useFocusedSelector(selectDailyTotals);
  const { overall, phases, weeks } = summarizeProgress(totalsByDate, today, weekCount);
  const hasRounds = overall.roundCount > 0;

  return (
    <StackPage
      title={t('common:screen.progress')}
      subtitle={hasRounds && t('roundCount', { count: overall.roundCount })}
    >
      <SegmentedControl
        label={t('period.label')}
        options={WEEK_COUNTS.map(value => ({ value, label: t('period.weeks', { value }) }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      {hasRounds ? (
        <>
          <RecallMetrics summary={overall} />
          <WeeklyTrend weeks={weeks} />
        </>
      ) : (
        <NoRoundsView />
      )}
      {hasRounds && <PhaseBreakdown phases={phases} />}
      <MostMissedSection limit={5} formatMisses={counts => t('missRatio', counts)} />
    </StackPage>
  );
}
